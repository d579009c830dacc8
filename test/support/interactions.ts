import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';

/** Returns the topmost control with this accessibility label, once it is enabled. */
export function findControl(label) {
  return waitFor(() => {
    const control = screen.getAllByLabelText(label).at(-1);
    expect(control).toBeEnabled();
    return control;
  });
}

export async function pressControl(label) {
  await userEvent.press(await findControl(label));
}

export async function enterText(label, text) {
  fireEvent.changeText(await findControl(label), text);
}
