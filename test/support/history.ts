import {screen, waitFor} from '@testing-library/react-native';
import {pressControl} from './interactions';
import {createTestPhone} from './testPhone';

/** Signs `user` in on a new phone and opens the History tab. Returns the phone. */
export async function openHistory(user) {
  const phone = createTestPhone();
  await phone.launchAsUser(user.uid);
  await pressControl('History');
  return phone;
}

export function expectListedNumbers(expected) {
  return waitFor(() => {
    const rows = screen.queryAllByLabelText(/^NMM-\d+,/);
    expect(rows.map(row => row.props.accessibilityLabel.split(',')[0])).toEqual(expected);
  });
}
