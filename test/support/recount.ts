import {getIstDateKey} from '../../domain/istDate';
import {getCollectionPath} from '../../domain/paths';
import {receiptSchema} from '../../domain/receipt';
import {getSummaryId, summarySchema} from '../../domain/summary';

export async function readCollection({firestore}, orgId, collection) {
  const {docs} = await firestore.collection(getCollectionPath(orgId, collection)).get();
  return docs.map(document => document.data());
}

/** Returns the organization's receipts in the order of their numbers. */
export async function readReceipts(backend, orgId) {
  const receipts = await readCollection(backend, orgId, 'receipts');
  return receipts.map(receipt => receiptSchema.parse(receipt)).sort((first, second) => first.seq - second.seq);
}

/** Adds up `[name, value]` pairs and omits zeros, because an absent total equals a total of zero. */
function sumByName(entries) {
  const totals = {};
  for (const [name, value] of entries) {
    totals[name] = (totals[name] ?? 0) + value;
  }
  return Object.fromEntries(Object.entries(totals).filter(([, total]) => total !== 0));
}

function listSubtotal(name, {totalPaise, receiptCount}) {
  return [
    [`${name} paise`, totalPaise],
    [`${name} count`, receiptCount],
  ];
}

function listReceiptEntries({amountPaise, collectorUid, donorId, eventId, issuedAt, mode, purpose, status}) {
  const isIssued = status === 'issued';
  const dateKey = getIstDateKey(issuedAt);
  const summaryIds = [null, collectorUid].flatMap(uid => [
    getSummaryId({period: 'day', periodKey: dateKey, collectorUid: uid}),
    getSummaryId({period: 'event', periodKey: eventId, collectorUid: uid}),
  ]);
  const groups = isIssued
    ? ['total', `day ${dateKey}`, `mode ${mode}`, `collector ${collectorUid}`, `purpose ${purpose}`]
    : ['cancelled'];
  return [
    ...summaryIds.flatMap(summaryId =>
      groups.flatMap(group => listSubtotal(`${summaryId} ${group}`, {totalPaise: amountPaise, receiptCount: 1})),
    ),
    ...listSubtotal(`donor ${donorId}`, {totalPaise: isIssued ? amountPaise : 0, receiptCount: 1}),
    [`cash collected ${collectorUid}`, isIssued && mode === 'cash' ? amountPaise : 0],
  ];
}

function listSummaryEntries(summary) {
  const subtotals = [
    ['total', summary],
    ['cancelled', {totalPaise: summary.cancelledPaise, receiptCount: summary.cancelledCount}],
    ...Object.entries(summary.byDay).map(([dateKey, subtotal]) => [`day ${dateKey}`, subtotal]),
    ...Object.entries(summary.byMode).map(([mode, subtotal]) => [`mode ${mode}`, subtotal]),
    ...Object.entries(summary.byCollector).map(([uid, subtotal]) => [`collector ${uid}`, subtotal]),
    ...Object.values(summary.byPurpose).map(subtotal => [`purpose ${subtotal.name}`, subtotal]),
  ];
  return subtotals.flatMap(([group, subtotal]) => listSubtotal(`${getSummaryId(summary)} ${group}`, subtotal));
}

/** Calculates every total from the receipts and handovers alone, in the form of `readStoredTotals`. */
export async function recountTotals(backend, orgId) {
  const receipts = await readReceipts(backend, orgId);
  const handovers = await readCollection(backend, orgId, 'handovers');
  const lastAmounts = new Map(
    receipts
      .filter(({status}) => status === 'issued')
      .map(({donorId, amountPaise}) => [`donor ${donorId} last paise`, amountPaise]),
  );
  return sumByName([
    ...receipts.flatMap(listReceiptEntries),
    ...lastAmounts,
    ...handovers
      .filter(({voidedAt}) => voidedAt === null)
      .map(({collectorUid, amountPaise}) => [`cash handed over ${collectorUid}`, amountPaise]),
  ]);
}

/** Reads every total that the functions maintain: summaries, donors and cash balances. */
export async function readStoredTotals(backend, orgId) {
  const [summaries, donors, balances] = await Promise.all(
    ['summaries', 'donors', 'cashBalances'].map(collection => readCollection(backend, orgId, collection)),
  );
  return sumByName([
    ...summaries.flatMap(summary => listSummaryEntries(summarySchema.parse(summary))),
    ...donors.flatMap(({id, totalAmount, receiptCount, lastReceipt}) => [
      ...listSubtotal(`donor ${id}`, {totalPaise: totalAmount, receiptCount}),
      [`donor ${id} last paise`, lastReceipt?.amountPaise ?? 0],
    ]),
    ...balances.flatMap(({collectorUid, collectedPaise = 0, handedOverPaise = 0}) => [
      [`cash collected ${collectorUid}`, collectedPaise],
      [`cash handed over ${collectorUid}`, handedOverPaise],
    ]),
  ]);
}
