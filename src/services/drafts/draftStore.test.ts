import {createMemoryStorage} from '../../../dev/standIns/memoryStorage';
import {createDraft} from './createDraft';
import {createDraftStore, readDrafts} from './draftStore';

test('a removal that follows an unfinished write leaves no draft', async () => {
  const storage = createMemoryStorage();
  const store = createDraftStore(storage);
  const draft = createDraft({amount: '501'});

  await Promise.all([store.saveDraft(draft), store.removeDraft(draft.receiptId)]);

  expect(await readDrafts(storage)).toEqual([]);
});

test('a failed write rejects and does not list the draft', async () => {
  const store = createDraftStore({...createMemoryStorage(), setItem: () => Promise.reject(new Error('Disk full'))});

  await expect(store.saveDraft(createDraft({amount: '501'}))).rejects.toThrow('Disk full');
  expect(store.state.getState().drafts).toEqual([]);
});

test('an unreadable draft is reported, stays in storage and hides no other', async () => {
  const storage = createMemoryStorage();
  await createDraftStore(storage).saveDraft(createDraft({amount: '501'}));
  await storage.setItem('drafts/unreadable', '{"version":');
  const onUnreadableDraft = jest.fn();

  expect(await readDrafts(storage, onUnreadableDraft)).toMatchObject([{values: {amount: '501'}}]);
  expect(onUnreadableDraft).toHaveBeenCalledTimes(1);
  expect(await storage.getItem('drafts/unreadable')).toBe('{"version":');
});
