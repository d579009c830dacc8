import {screen} from '@testing-library/react-native';
import {Timestamp} from 'firebase-admin/firestore';
import {readdirSync, readFileSync} from 'node:fs';
import {createBackend} from '../../dev/backend';
import {addAccount} from '../../dev/fixtures';
import {createId} from '../../src/services/createId';
import {pressControl} from '../support/interactions';
import {createTestPhone} from '../support/testPhone';

// Each sample has receipts 1 and 2 on the server, and a draft for an unsent donor on the phone. Never edit a sample.
const SAMPLE_DIRECTORY = 'test/fixtures/storedData';
const backend = createBackend();

function readSample(fileName, uid) {
  const json = readFileSync(`${SAMPLE_DIRECTORY}/${fileName}`, 'utf8')
    .replaceAll('SAMPLE_UID', uid)
    .replaceAll('SAMPLE_ORG_ID', createId());
  return JSON.parse(json, (_key, value) =>
    value?._seconds ? new Timestamp(value._seconds, value._nanoseconds) : value,
  );
}

async function launchOfflineWithSample(fileName) {
  const {uid} = await addAccount(backend);
  const sample = readSample(fileName, uid);
  const phone = createTestPhone();
  await phone.launchAsUser(uid);
  await screen.findByLabelText('Organization name');
  await phone.setOnline(false);
  await Promise.all(Object.entries(sample.firestore).map(([path, data]) => backend.firestore.doc(path).set(data)));
  Object.entries(sample.phone).forEach(([key, value]) => phone.storage.values.set(key, JSON.stringify(value)));
  await phone.launchApp();
  return phone;
}

describe.each(readdirSync(SAMPLE_DIRECTORY))('%s', fileName => {
  test('opens its receipts, donors and pending items offline', async () => {
    await launchOfflineWithSample(fileName);

    await pressControl('History');
    expect(await screen.findAllByLabelText(/^NMM-\d,/)).toHaveLength(2);
    await pressControl('Donors');
    expect(await screen.findAllByText(/^(Anjali Deshpande|Meera Kulkarni)$/)).toHaveLength(2);
    await pressControl('Pending');
    expect(await screen.findByLabelText('Collect')).toBeOnTheScreen();
  });

  test('issues its draft as the next receipt', async () => {
    const phone = await launchOfflineWithSample(fileName);
    await phone.setOnline(true);

    await pressControl(/^1 draft/);
    await pressControl(/^Issue/);

    expect(await screen.findAllByText(/NMM-3/)).not.toHaveLength(0);
  });
});
