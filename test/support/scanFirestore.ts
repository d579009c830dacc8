function serializeDocument(snapshot) {
  const json = JSON.stringify(snapshot.data(), function (key, value) {
    return this[key] instanceof Buffer ? this[key].toString('base64') : value;
  });
  return `${snapshot.ref.path} ${json}`;
}

/** Returns the path and content of `reference` and of every document under it. Bytes are base64. */
export async function dumpDocumentTree(reference) {
  const [snapshot, collections] = await Promise.all([reference.get(), reference.listCollections()]);
  const children = (await Promise.all(collections.map(collection => collection.listDocuments()))).flat();
  const descendants = (await Promise.all(children.map(dumpDocumentTree))).flat();
  return snapshot.exists ? [serializeDocument(snapshot), ...descendants] : descendants;
}

/** Returns the ids of the top-level collections and of every collection in `documentTree`. */
export async function listCollectionIds(firestore, documentTree) {
  const rootIds = (await firestore.listCollections()).map(({id}) => id);
  return [...new Set([...rootIds, ...documentTree.map(document => document.split(' ')[0].split('/').at(-2))])];
}

/** Returns those of `values` that occur in any organization's document of the given collections. */
export async function findStoredValues(firestore, collectionIds, values) {
  const foundValues = new Set();
  for (const collectionId of collectionIds) {
    for await (const snapshot of firestore.collectionGroup(collectionId).stream()) {
      const document = serializeDocument(snapshot);
      values.filter(value => document.includes(value)).forEach(value => foundValues.add(value));
    }
  }
  return values.filter(value => foundValues.has(value));
}
