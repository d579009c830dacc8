import {IMPORT_BATCH_SIZE, type ImportedDonor} from '../../../domain/callables/donorImport';
import type {FirebaseClients} from '../../platform/firebase';
import {callFunction} from '../api/callFunction';

const BATCH_TIMEOUT_MS = 60_000;

/** Returns how many donors were created. The server skips those that exist, so a second run is safe. */
export async function sendImport(
  firebase: FirebaseClients,
  orgId: string,
  donors: ImportedDonor[],
  onProgress: (sentCount: number) => void,
): Promise<number> {
  let createdCount = 0;
  for (let startIndex = 0; startIndex < donors.length; startIndex += IMPORT_BATCH_SIZE) {
    onProgress(startIndex);
    const batch = donors.slice(startIndex, startIndex + IMPORT_BATCH_SIZE);
    const response = await callFunction(firebase, 'importDonors', {orgId, donors: batch}, BATCH_TIMEOUT_MS);
    createdCount += response.createdCount;
  }
  return createdCount;
}
