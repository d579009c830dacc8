export type OrganizationCollection =
  | 'abortedAttempts'
  | 'cashBalances'
  | 'donorMobiles'
  | 'donors'
  | 'events'
  | 'handovers'
  | 'media'
  | 'members'
  | 'pendingItems'
  | 'receipts'
  | 'summaries'
  | 'upiReferences';

export function getAccountPath(uid: string): string {
  return `accounts/${uid}`;
}

export function getOrganizationPath(orgId: string): string {
  return `organizations/${orgId}`;
}

export function getCollectionPath(orgId: string, collection: OrganizationCollection): string {
  return `${getOrganizationPath(orgId)}/${collection}`;
}

export function getDocumentPath(orgId: string, collection: OrganizationCollection, documentId: string): string {
  return `${getCollectionPath(orgId, collection)}/${documentId}`;
}
