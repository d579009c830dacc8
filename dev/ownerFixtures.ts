import type {CallableInput} from '../domain/callables';
import {calculateCashInHandPaise, cashBalanceSchema} from '../domain/cashBalance';
import {getDocumentPath} from '../domain/paths';
import {parseDocument} from '../functions/src/common/documents';
import {createId} from '../src/services/createId';
import type {Backend} from './backend';
import type {FixtureMember} from './fixtures';

/** Starts the next event and returns its id. */
export async function addEvent(
  backend: Backend,
  {orgId, uid}: FixtureMember,
  fields: Partial<CallableInput<'startEvent'>> = {},
): Promise<string> {
  const input = {orgId, eventId: createId(), name: 'Navratri', ...fields};
  await backend.callFunction(uid, 'startEvent', input);
  return input.eventId;
}

/** Returns the handover's id. */
export async function addHandover(
  backend: Backend,
  {orgId, uid}: FixtureMember,
  fields: Partial<CallableInput<'recordHandover'>> & {collectorUid: string; amountPaise: number},
): Promise<string> {
  const input = {orgId, handoverId: createId(), ...fields};
  await backend.callFunction(uid, 'recordHandover', input);
  return input.handoverId;
}

export async function readCashInHandPaise({firestore}: Backend, {orgId, uid}: FixtureMember): Promise<number> {
  const snapshot = await firestore.doc(getDocumentPath(orgId, 'cashBalances', uid)).get();
  return calculateCashInHandPaise(parseDocument(cashBalanceSchema, snapshot));
}
