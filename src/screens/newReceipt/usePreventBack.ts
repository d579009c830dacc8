import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';

/** Blocks going back while `isPrevented`. The screen can still replace itself. */
export function usePreventBack(isPrevented: boolean, onPrevented?: (action: NavigationAction) => void): void {
  const navigation = useNavigation();
  usePreventRemove(isPrevented, ({data: {action}}) => {
    if (action.type === 'REPLACE') {
      navigation.dispatch(action);
    } else {
      onPrevented?.(action);
    }
  });
}
