import type {DocumentSnapshot} from 'firebase-admin/firestore';

// A phone repeats a save until it receives the response. Each document lists its latest changes,
// so that a repeated save does not overwrite an edit that was made in between.

const MAX_CHANGE_ID_COUNT = 20;

type ChangeId = string | null | undefined;

function getChangeIds(snapshot: DocumentSnapshot | undefined): string[] {
  return snapshot?.get('changeIds') ?? [];
}

export function isChangeApplied(snapshot: DocumentSnapshot | undefined, changeId: ChangeId): boolean {
  return getChangeIds(snapshot).some(appliedId => appliedId === changeId);
}

export function appendChangeId(snapshot: DocumentSnapshot | undefined, changeId: ChangeId): string[] {
  return getChangeIds(snapshot)
    .concat(changeId ?? [])
    .slice(-MAX_CHANGE_ID_COUNT);
}
