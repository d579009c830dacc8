import {type Account, accountSchema} from '../../../domain/account';
import {getAccountPath} from '../../../domain/paths';
import type {FirebaseClients} from '../../platform/firebase';
import {updateDocument} from './documents';
import {type LiveSource, watchDocument} from './liveSource';

export function watchAccount(firebase: FirebaseClients, uid: string): LiveSource<Account | null> {
  return watchDocument(firebase, getAccountPath(uid), accountSchema);
}

export function updateAccount(
  firebase: FirebaseClients,
  uid: string,
  fields: Partial<Pick<Account, 'name' | 'language'>>,
): Promise<void> {
  return updateDocument(firebase, getAccountPath(uid), fields);
}
