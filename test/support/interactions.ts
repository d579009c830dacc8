import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {expectAccessibleControls} from './accessibility';

/** Returns the topmost control with this accessibility label, once it is enabled. */
export function findControl(label) {
  return waitFor(() => {
    const control = screen.getAllByLabelText(label).at(-1);
    expect(control).toBeEnabled();
    return control;
  });
}

/** Also checks the screen's controls, so every state that a test passes through is checked. */
export async function pressControl(label) {
  const control = await findControl(label);
  expectAccessibleControls();
  await userEvent.press(control);
}

export async function enterText(label, text) {
  fireEvent.changeText(await findControl(label), text);
}
