import {createStore} from 'zustand/vanilla';
import type {Connectivity} from '../../src/platform/device';

export function createFakeConnectivity(): Connectivity & {setOnline(isOnline: boolean): void} {
  const store = createStore(() => true);
  return {isOnline: store.getState, subscribe: store.subscribe, setOnline: isOnline => store.setState(isOnline)};
}
