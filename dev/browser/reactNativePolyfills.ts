import {Platform, TextInput} from 'react-native';

// gifted-charts reads this at import, and from 0.87 it draws gradients without a native module.
Object.assign(Platform, {constants: {reactNativeVersion: {major: 0, minor: 87, patch: 0}}});

// The bottom sheet calls this when one of its inputs loses focus.
Object.assign(TextInput.State, {currentlyFocusedInput: () => null});

// A browser scrolls even a clipped view to reveal a focused input, which displaces a sheet. A phone does not.
document.addEventListener(
  'scroll',
  ({target}) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden') {
      target.scrollTo(0, 0);
    }
  },
  {capture: true},
);
