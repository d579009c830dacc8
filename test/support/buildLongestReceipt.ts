import {MAX_ADDRESS_LINE_COUNT, MAX_NAME_LENGTH, MAX_NOTE_LENGTH} from '../../domain/limits';
import type {Receipt} from '../../domain/receipt';
import {buildReceipt} from './buildReceipt';

/** Returns a cancelled receipt for ₹9,77,777.77 whose every text field repeats `text` to its maximum length. */
export function buildLongestReceipt(text: string, fields: Partial<Receipt> = {}): Receipt {
  const name = ''.padEnd(MAX_NAME_LENGTH, text);
  const note = ''.padEnd(MAX_NOTE_LENGTH, text);
  return buildReceipt({
    number: 'WWWWWW-99998',
    donorName: name,
    donorAddress: note,
    amountPaise: 97_777_777,
    purpose: name,
    mode: 'upi',
    reference: '612345678901',
    collectorName: name,
    status: 'cancelled',
    cancelReason: note,
    replaces: {id: 'previous', number: 'WWWWWW-99997'},
    replacedBy: {id: 'next', number: 'WWWWWW-99999'},
    snapshot: {
      orgName: name,
      addressLines: Array(MAX_ADDRESS_LINE_COUNT).fill(name),
      regNo: name,
      eventName: name,
      logoPath: 'organizations/organization1/media/logo',
      design: {
        title: name,
        invocation: name,
        footerNote: note,
        signaturePath: 'organizations/organization1/media/signature',
      },
    },
    ...fields,
  });
}
