import {screen} from '@testing-library/react-native';
import {enterText, pressControl} from './interactions';

export const DONOR_MOBILE = '9876543210';

/** Fills the open New receipt form for the donor who has DONOR_MOBILE. */
export async function fillReceiptForm(amount) {
  await enterText('Donor', DONOR_MOBILE);
  await screen.findByLabelText('Change');
  await enterText('Amount', amount);
}

export async function openFilledForm(amount) {
  await pressControl('New receipt');
  await fillReceiptForm(amount);
}

export async function submitReceiptForm() {
  await pressControl('Confirm');
  await pressControl('Issue');
}
