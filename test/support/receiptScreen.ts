import {screen} from '@testing-library/react-native';
import {pressControl} from './interactions';

/** Opens a receipt from the History tab. */
export async function openReceipt({number}) {
  await pressControl('History');
  await pressControl(new RegExp(`^${number},`));
  await screen.findByText(`Receipt ${number}`);
}
