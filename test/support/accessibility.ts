import {screen} from '@testing-library/react-native';

function listElements(node) {
  return node?.props ? [node, ...(node.children ?? []).flatMap(listElements)] : [];
}

function isInaccessibleControl({type, props}) {
  const isInput = type === 'TextInput';
  const hasRole = isInput || (props.role ?? props.accessibilityRole);
  const hasLabel = props['aria-label'] ?? props.accessibilityLabel;
  return (isInput || props.onClick || props.onPress) && !(hasRole && hasLabel);
}

/** Fails unless every rendered input and pressable element has an accessibility role and label. */
export function expectAccessibleControls() {
  const elements = [screen.toJSON()].flat().flatMap(listElements);
  expect(elements.filter(isInaccessibleControl)).toEqual([]);
}
