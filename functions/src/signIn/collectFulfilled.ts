/** Waits for all `promises` and returns the values of those that fulfil. Throws the first error if none does. */
export async function collectFulfilled<Value>(promises: Promise<Value>[]): Promise<Value[]> {
  const results = await Promise.allSettled(promises);
  const values = results.flatMap(result => (result.status === 'fulfilled' ? [result.value] : []));
  return values.length > 0 ? values : Promise.all(promises);
}
