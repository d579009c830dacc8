import {parseReceiptLookups} from '../../domain/receiptLookup';
import {EQUALITY_FIELDS} from '../../domain/receiptFilter';
import {describeHandovers} from '../../src/services/api/cash';
import {describeMemberships} from '../../src/services/api/members';
import {describeRecentReceipts} from '../../src/services/api/receiptChanges';
import {describeReceiptLookup} from '../../src/services/api/receiptLookups';
import {describeEventSummaries} from '../../src/services/api/receiptPurposes';
import {describeReceiptPage, EXPORT_PAGING, LIST_PAGING} from '../../src/services/api/receipts';
import {describeReceiptSum, describeSummary} from '../../src/services/api/receiptTotals';
import {describeDaySummaries} from '../../src/services/api/summaries';
import {listCombinations} from '../support/listCombinations';

const orgId = 'organization1';
const range = {startKey: '2027-09-01', endKey: '2027-09-30'};
const scopes = listCombinations({collectorUid: ['member1']});
const everyCriteria = listCombinations({
  ...Object.fromEntries(EQUALITY_FIELDS.map(field => [field, ['value']])),
  range: [range],
});

/** Restates a query that has no exported descriptor, such as one of the Admin SDK. */
function describeQuery(collection, equalityFields, overrides = {}) {
  return {orgId, collection, filters: equalityFields.map(field => ({field, operator: '=='})), ...overrides};
}

function describeOrder(field, direction) {
  return {orderBy: [{field, direction}]};
}

const COLLECTION_GROUP = {orgId: null};

export const QUERIES_BY_FILE = {
  'src/services/api/cash.ts': [
    describeQuery('cashBalances', ['collectorUid']),
    describeHandovers(orgId, 'member1', 20),
  ],
  'src/services/api/donors.ts': [
    describeQuery('donors', [], describeOrder('updatedAt', 'asc')),
    describeQuery('donors', [], describeOrder('updatedAt', 'desc')),
    describeQuery('pendingItems', ['status']),
  ],
  'src/services/api/events.ts': [describeQuery('events', [], describeOrder('startedAt', 'desc'))],
  'src/services/api/members.ts': [describeMemberships('member1')],
  'src/services/api/receiptChanges.ts': scopes.flatMap(scope => [
    describeRecentReceipts(orgId, scope, 1),
    describeRecentReceipts(orgId, {...scope, status: 'cancelled'}, 1),
  ]),
  'src/services/api/receiptLookups.ts': scopes.flatMap(scope =>
    parseReceiptLookups('000123').map(lookup => describeReceiptLookup(orgId, scope, lookup)),
  ),
  'src/services/api/receiptPurposes.ts': [describeEventSummaries({orgId, collectorUid: null})],
  'src/services/api/receiptTotals.ts': [
    describeSummary(orgId, {period: 'event', periodKey: 'event1', collectorUid: null}),
    ...everyCriteria.map(criteria => describeReceiptSum(orgId, criteria, 'issued')),
  ],
  'src/services/api/receipts.ts': everyCriteria.flatMap(criteria =>
    [LIST_PAGING, EXPORT_PAGING].map(paging => describeReceiptPage(orgId, criteria, paging, null)),
  ),
  'src/services/api/summaries.ts': [describeDaySummaries({orgId, collectorUid: null}, range)],

  'functions/src/accounts/deletionRequest.ts': [describeQuery('deletionRequests', ['status'])],
  'functions/src/accounts/eraseOrganization.ts': [describeQuery('purchases', ['orgId'])],
  'functions/src/accounts/memberships.ts': [describeQuery('members', ['uid'], COLLECTION_GROUP)],
  'functions/src/donors/deleteDonor.ts': [describeQuery('pendingItems', ['donorId', 'status'])],
  'functions/src/media/removeMedia.ts': [
    describeQuery('receipts', ['snapshot.logoPath']),
    describeQuery('receipts', ['snapshot.design.signaturePath']),
  ],
  'functions/src/members/inviteMember.ts': [describeQuery('members', ['phone'])],
  'functions/src/organizations/syncOrganizationName.ts': [
    describeQuery('members', [], {filters: [{field: 'orgName', operator: '!='}]}),
  ],
  'functions/src/purchases/applyRefundChange.ts': [describeQuery('purchases', ['orgId'])],
  'functions/src/receipts/cancellation.ts': [
    describeQuery('receipts', ['donorId', 'status'], describeOrder('seq', 'desc')),
  ],
  'functions/src/signIn/accountStore.ts': [describeQuery('accounts', ['phone', 'email', 'orgId'])],
  'functions/src/signIn/recipients.ts': [describeQuery('accounts', ['phone'], describeOrder('createdAt', 'asc'))],
  'functions/src/verification/findPublicReceipt.ts': [
    describeQuery('receipts', ['verificationToken'], COLLECTION_GROUP),
  ],
};
