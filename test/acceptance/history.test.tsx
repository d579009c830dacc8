import {screen, waitFor} from '@testing-library/react-native';
import Papa from 'papaparse';
import {createBackend} from '../../dev/backend';
import {addOrganization, addReceipt, createRandomMobile} from '../../dev/fixtures';
import {convertToE164} from '../../domain/mobileNumber';
import {expectListedNumbers} from '../support/history';
import {enterText, findControl, pressControl} from '../support/interactions';
import {cancelReceipt} from '../support/receiptFixtures';
import {createTestPhone} from '../support/testPhone';

const backend = createBackend();

test('acceptance 8: a member sees only their own receipts, and neither Reports nor Members', async () => {
  const owner = await addOrganization(backend);
  const {orgId} = owner;
  await addReceipt(backend, owner);
  const mobile = createRandomMobile();
  const {uid} = await backend.call(owner.uid, 'inviteMember', {
    orgId,
    name: 'Rohan Jadhav',
    phone: convertToE164(mobile),
  });
  await backend.call(uid, 'acceptInvite', {orgId});
  await addReceipt(backend, {orgId, uid});
  await addReceipt(backend, owner);
  const {code} = await backend.call(owner.uid, 'createMemberSignInCode', {orgId, uid});

  await createTestPhone().launchApp();
  await enterText('Mobile number', mobile);
  await pressControl('I already have a code');
  await enterText('6-digit code', code);
  await pressControl('History');

  await screen.findByText('1 receipt');
  await expectListedNumbers(['NMM-2']);
  expect(screen.queryByLabelText(/^(Collector|Export)$/)).toBeNull();
  await pressControl('Home');
  await screen.findByText('Last 30 days');
  expect(screen.queryByText(/^(Reports|Members)$/)).toBeNull();
  await pressControl('Settings');
  await findControl('Sign out');
  expect(screen.queryByText(/^(Reports|Members)$/)).toBeNull();
});

test("acceptance 11: the current month's CSV has a header and three rows, one of them cancelled", async () => {
  const owner = await addOrganization(backend);
  await addReceipt(backend, owner);
  const receipt = await addReceipt(backend, owner);
  await addReceipt(backend, owner);
  await cancelReceipt(backend, owner, receipt);
  const phone = createTestPhone();
  await phone.launchAsUser(owner.uid);

  await pressControl('Reports');
  await pressControl('This event');
  await pressControl('This month');
  await pressControl('Export');
  await pressControl('Export CSV');

  await waitFor(() =>
    expect(phone.sharing.shareFile).toHaveBeenCalledWith({path: expect.stringMatching(/\.csv$/), mime: 'text/csv'}),
  );
  const csv = await phone.files.readFile(phone.sharing.shareFile.mock.calls[0][0].path, 'utf8');
  expect(Papa.parse(csv, {skipEmptyLines: true}).data.map(row => [row[0], row[9]])).toEqual([
    ['number', 'status'],
    ['NMM-1', 'issued'],
    ['NMM-2', 'cancelled'],
    ['NMM-3', 'issued'],
  ]);
});
