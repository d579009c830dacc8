import {ERROR_REASONS} from '../../domain/callables';
import {getTranslator} from '.';
import {TRANSLATIONS} from './translations';

function flattenEntries(value, path = '') {
  return typeof value === 'string'
    ? [[path, value]]
    : Object.entries(value).flatMap(([key, child]) => flattenEntries(child, `${path}.${key}`));
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    flattenEntries(TRANSLATIONS[language]).map(([key, text]) => [key, [...new Set(text.match(/{{.+?}}/g))].sort()]),
  );
}

test.each(['hi', 'mr', 'gu'])('%s has the keys and placeholders of en', language => {
  expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
});

test.each(['en', 'hi', 'mr', 'gu'])('%s has a message for exactly the declared reasons', language => {
  expect(Object.keys(TRANSLATIONS[language].reasons).sort()).toEqual([...ERROR_REASONS].sort());
});

test.each([
  ['hi', /\p{Script=Gujarati}/u],
  ['mr', /\p{Script=Gujarati}/u],
  ['gu', /\p{Script=Devanagari}/u],
])('%s has no letter of the other Indic script', (language, pattern) => {
  expect(flattenEntries(TRANSLATIONS[language]).filter(([, text]) => pattern.test(text))).toEqual([]);
});

test('a count is grouped the Indian way', () => {
  expect(getTranslator('en')('common.receiptCount', {count: 125_000})).toBe('1,25,000 receipts');
});
