import {createMemoryMediaStore} from '../../../dev/standIns/memoryMediaStore';
import {createMemoryStorage} from '../../../dev/standIns/memoryStorage';
import {createNodeFileSystem} from '../../../dev/standIns/nodeFileSystem';
import {ConnectionError} from '../api/apiError';
import {createWorkspace} from '../storage/workspace';
import {loadMediaUri} from './mediaCache';

const PATH = 'organizations/o1/media/logo-1';
const EXPECTED_URI = 'data:image/jpeg;base64,/9j/4A==';

async function createPhoneWithStoredLogo() {
  const platform = {
    files: createNodeFileSystem(),
    storage: createMemoryStorage(),
    mediaStore: createMemoryMediaStore(),
  };
  await platform.mediaStore.put(PATH, Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), 'image/jpeg');
  return {platform, workspace: createWorkspace(platform, 'u1', 'o1')};
}

test('loadMediaUri needs the media store only the first time', async () => {
  const {platform, workspace} = await createPhoneWithStoredLogo();
  await loadMediaUri(platform, workspace, PATH);
  platform.mediaStore.isFailing = true;

  expect(await loadMediaUri(platform, workspace, PATH)).toBe(EXPECTED_URI);
});

test('loadMediaUri rejects when it has neither a copy nor a connection', async () => {
  const {platform, workspace} = await createPhoneWithStoredLogo();
  platform.mediaStore.isFailing = true;

  await expect(loadMediaUri(platform, workspace, PATH)).rejects.toThrow(ConnectionError);
});

test('an interrupted write leaves no partial copy', async () => {
  const {platform, workspace} = await createPhoneWithStoredLogo();
  jest.spyOn(platform.files, 'writeFile').mockImplementationOnce(async path => {
    platform.files.contents.set(path, Uint8Array.of(0xff));
    throw new Error('ENOSPC');
  });
  await expect(loadMediaUri(platform, workspace, PATH)).rejects.toThrow('ENOSPC');

  expect(await loadMediaUri(platform, workspace, PATH)).toBe(EXPECTED_URI);
});

test('purging the workspace removes the copy', async () => {
  const {platform, workspace} = await createPhoneWithStoredLogo();
  await loadMediaUri(platform, workspace, PATH);

  await workspace.purgeData();

  expect(platform.files.contents.size).toBe(0);
});

test('a download that ends after the purge leaves no copy', async () => {
  const {platform, workspace} = await createPhoneWithStoredLogo();
  platform.mediaStore.delayMs = 20;

  await Promise.all([loadMediaUri(platform, workspace, PATH), workspace.purgeData()]);

  expect(platform.files.contents.size).toBe(0);
});
