import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {createStore} from 'zustand/vanilla';
import type {Connectivity} from '../device';

export function createNativeConnectivity(): Connectivity {
  const store = createStore(() => true);
  // The reachability check polls a Google host and reports a slow network as offline.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(({isConnected}) => store.setState(isConnected !== false));
  // iOS sends no network event to an app in the background.
  AppState.addEventListener('change', () => void NetInfo.refresh());
  return {isOnline: store.getState, subscribe: store.subscribe};
}
