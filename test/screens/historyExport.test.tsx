import {screen, waitFor} from '@testing-library/react-native';
import {createBackend} from '../../dev/backend';
import {addBulkOrganization} from '../../dev/bulk/addBulkOrganization';
import {addOrganization, addReceipt} from '../../dev/fixtures';
import {openHistory} from '../support/history';
import {findControl, pressControl} from '../support/interactions';

const backend = createBackend();

function listExportedFiles({files}) {
  return [...files.contents.keys()].filter(path => path.includes('/exports/'));
}

describe('with a cash and a cheque receipt', () => {
  let owner;

  beforeAll(async () => {
    owner = await addOrganization(backend);
    await addReceipt(backend, owner);
    await addReceipt(backend, owner, {mode: 'cheque', reference: '000123'});
  });

  test('a failed CSV export says so, leaves no file and can be repeated', async () => {
    const phone = await openHistory(owner);
    jest.spyOn(phone.files, 'appendFile').mockRejectedValueOnce(new Error('The disk is full'));
    await pressControl('Export');

    await pressControl('Export CSV');

    await screen.findByText(/^The export failed and no file was saved\./);
    expect(listExportedFiles(phone)).toEqual([]);
    await pressControl('Export CSV');
    await waitFor(() => expect(phone.sharing.shareFile).toHaveBeenCalledTimes(1));
  });

  test('a cancelled CSV export shares nothing and leaves no file', async () => {
    const phone = await openHistory(owner);
    let finishWrite;
    jest.spyOn(phone.files, 'appendFile').mockReturnValueOnce(new Promise(resolve => (finishWrite = resolve)));
    await pressControl('Export');
    await pressControl('Export CSV');
    await screen.findByText('0 of 2 receipts');

    await pressControl('Cancel');
    await findControl('Export CSV');
    finishWrite();

    await waitFor(() => expect(listExportedFiles(phone)).toEqual([]));
    expect(phone.sharing.shareFile).not.toHaveBeenCalled();
  });

  test('the register of the current filter opens as a PDF', async () => {
    const phone = await openHistory(owner);
    await pressControl('Mode');
    await pressControl('Cheque');
    await pressControl('Export');

    await pressControl('Receipt register');
    await pressControl('Share PDF');

    const [{path}] = phone.sharing.shareFile.mock.calls[0];
    expect((await phone.files.readFile(path, 'utf8')).match(/NMM-\d+/g)).toEqual(['NMM-2']);
  });
});

test('a long register continues with the volume that failed', async () => {
  const {owner} = await addBulkOrganization(backend, {receiptCount: 1001, donorCount: 1, dayCount: 1});
  const phone = await openHistory(owner);
  const {generatePdf} = phone.pdfGenerator;
  generatePdf
    .mockImplementationOnce(generatePdf.getMockImplementation())
    .mockRejectedValueOnce(new Error('Printing failed'));
  await pressControl('Export');

  await pressControl('Receipt register');
  await screen.findByText('NMM-1 to NMM-1000');
  await pressControl('Try again');

  await screen.findByText('NMM-1001 to NMM-1001');
  expect(generatePdf).toHaveBeenCalledTimes(3);
});
