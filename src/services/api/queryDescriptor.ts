import {
  collection,
  collectionGroup,
  endBefore,
  type Firestore,
  limit,
  orderBy,
  query,
  type Query,
  startAfter,
  where,
} from 'firebase/firestore';
import {getCollectionPath, type OrganizationCollection} from '../../../domain/paths';

export interface QueryFilter {
  field: string;
  operator: '==' | '<' | '<=' | '>' | '>=';
  value: unknown;
}

/** A query as plain data, so that a test can check it against firestore.indexes.json. */
export interface QueryDescriptor {
  /** Null queries the collection group across organizations. */
  orgId: string | null;
  collection: OrganizationCollection;
  filters: QueryFilter[];
  orderBy?: {field: string; direction: 'asc' | 'desc'}[];
  /** A cursor holds the values of the leading `orderBy` fields. */
  startAfter?: unknown[];
  endBefore?: unknown[];
  limit?: number;
}

export function buildQuery(firestore: Firestore, descriptor: QueryDescriptor): Query {
  const source =
    descriptor.orgId === null
      ? collectionGroup(firestore, descriptor.collection)
      : collection(firestore, getCollectionPath(descriptor.orgId, descriptor.collection));
  return query(
    source,
    ...descriptor.filters.map(({field, operator, value}) => where(field, operator, value)),
    ...(descriptor.orderBy ?? []).map(({field, direction}) => orderBy(field, direction)),
    ...(descriptor.startAfter ? [startAfter(...descriptor.startAfter)] : []),
    ...(descriptor.endBefore ? [endBefore(...descriptor.endBefore)] : []),
    ...(descriptor.limit ? [limit(descriptor.limit)] : []),
  );
}
