import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {summarySchema} from '../../domain/summary';
import configuration from '../../firestore.indexes.json';
import {isCovered} from './isCovered';
import {QUERIES_BY_FILE} from './queries';

const PROJECT_DIRECTORY = join(__dirname, '../..');
const QUERY_PATTERN = /\.where\(|\.orderBy\(|\bcollection: '/;

const queries = Object.values(QUERIES_BY_FILE).flat();

function listSourceFiles(directory) {
  return readdirSync(join(PROJECT_DIRECTORY, directory), {recursive: true})
    .filter(path => /(?<!\.test)\.tsx?$/.test(path))
    .map(path => join(directory, path));
}

test('QUERIES_BY_FILE lists every source file that builds a query', () => {
  const paths = ['src', 'functions/src']
    .flatMap(listSourceFiles)
    .filter(path => QUERY_PATTERN.test(readFileSync(join(PROJECT_DIRECTORY, path), 'utf8')));

  expect(Object.keys(QUERIES_BY_FILE).sort()).toEqual(paths.sort());
});

test.each(Object.entries(QUERIES_BY_FILE))('firestore.indexes.json covers every query of %s', (_path, descriptors) => {
  expect(descriptors.filter(descriptor => !isCovered(configuration, descriptor))).toEqual([]);
});

test('removing any composite index leaves a query uncovered', () => {
  const unusedIndexes = configuration.indexes.filter(removedIndex => {
    const indexes = configuration.indexes.filter(index => index !== removedIndex);
    return queries.every(descriptor => isCovered({...configuration, indexes}, descriptor));
  });

  expect(unusedIndexes).toEqual([]);
});

test('a collection group query is not covered without its override', () => {
  const uncoveredQueries = queries.filter(descriptor => !isCovered({...configuration, fieldOverrides: []}, descriptor));

  expect(new Set(uncoveredQueries.map(({filters}) => filters[0].field))).toEqual(new Set(['uid', 'verificationToken']));
});

test("the configuration is within Firestore's lowest limits", () => {
  expect(configuration.indexes.length).toBeLessThanOrEqual(200);
  expect(configuration.fieldOverrides.length).toBeLessThanOrEqual(200);
});

test.each([
  ...Object.keys(summarySchema.shape)
    .filter(field => field.startsWith('by'))
    .map(field => ['summaries', field]),
  ['receipts', 'snapshot'],
  ['chunks', 'bytes'],
])('%s.%s is exempt from indexing', (collectionGroup, fieldPath) => {
  expect(configuration.fieldOverrides).toContainEqual({collectionGroup, fieldPath, indexes: []});
});

test.each(['phoneLocks', 'signInChallenges', 'signInThrottles'])('the documents of %s expire', collectionGroup => {
  expect(configuration.fieldOverrides).toContainEqual({
    collectionGroup,
    fieldPath: 'expiresAt',
    ttl: true,
    indexes: [],
  });
});
