// A model of Firestore's index selection, which the emulator does not enforce.

const ORDERS = {asc: 'ASCENDING', desc: 'DESCENDING'};
const AUTOMATIC_INDEXES = Object.values(ORDERS).map(order => ({order, queryScope: 'COLLECTION'}));

/** A field inherits the override of the closest map that contains it. */
function listSingleFieldIndexes({fieldOverrides}, collectionGroup, fieldPath) {
  const [closestOverride] = fieldOverrides
    .filter(
      override => override.collectionGroup === collectionGroup && `${fieldPath}.`.startsWith(`${override.fieldPath}.`),
    )
    .sort((first, second) => second.fieldPath.length - first.fieldPath.length);
  return (closestOverride?.indexes ?? AUTOMATIC_INDEXES).map(({order, queryScope}) => ({
    collectionGroup,
    queryScope,
    fields: [{fieldPath, order}],
  }));
}

/** Returns the fields that an index must end with: those of `orderBy`, then of inequalities, then `sumField`. */
function listSuffixFields({filters, orderBy = [], sumField}) {
  const ordersByField = new Map(orderBy.map(({field, direction}) => [field, ORDERS[direction]]));
  ordersByField.delete('__name__');
  const inequalityFields = filters.filter(({operator}) => operator !== '==').map(({field}) => field);
  for (const field of sumField ? [...inequalityFields, sumField] : inequalityFields) {
    ordersByField.set(field, ordersByField.get(field) ?? ORDERS.asc);
  }
  return [...ordersByField].map(([fieldPath, order]) => ({fieldPath, order}));
}

/** Returns whether `configuration`, in the format of firestore.indexes.json, can serve the query `descriptor`. */
export function isCovered(configuration, descriptor) {
  const {orgId, collection, filters, sumField} = descriptor;
  const equalityFields = filters.filter(({operator}) => operator === '==').map(({field}) => field);
  const suffix = listSuffixFields(descriptor);
  const fieldPaths = [...equalityFields, ...suffix.map(({fieldPath}) => fieldPath)];
  if (fieldPaths.length === 0) {
    return true;
  }

  const scope = orgId === null ? 'COLLECTION_GROUP' : 'COLLECTION';
  const usablePrefixes = fieldPaths
    .flatMap(fieldPath => listSingleFieldIndexes(configuration, collection, fieldPath))
    .concat(configuration.indexes)
    .filter(({collectionGroup, queryScope}) => collectionGroup === collection && queryScope === scope)
    .filter(({fields}) => JSON.stringify(fields.slice(fields.length - suffix.length)) === JSON.stringify(suffix))
    .map(({fields}) => fields.slice(0, fields.length - suffix.length).map(({fieldPath}) => fieldPath))
    .filter(prefix => prefix.every(fieldPath => equalityFields.includes(fieldPath)));

  // Firestore documents index merging for equality filters with an order, but not for inequalities or sums.
  const canMergeIndexes = equalityFields.length === filters.length && !sumField;
  return canMergeIndexes
    ? usablePrefixes.length > 0 && new Set(usablePrefixes.flat()).size === equalityFields.length
    : usablePrefixes.some(prefix => prefix.length === equalityFields.length);
}
