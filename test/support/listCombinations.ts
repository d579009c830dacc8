/** Returns one object for each way of choosing a value, or none, for every key of `valuesByKey`. */
export function listCombinations(valuesByKey) {
  return Object.entries(valuesByKey).reduce(
    (combinations, [key, values]) =>
      combinations.flatMap(combination => [combination, ...values.map(value => ({...combination, [key]: value}))]),
    [{}],
  );
}
