import cases from '../test/fixtures/amountInWords.json';
import {formatAmountInWords} from './amountInWords';

test.each(cases)('formatAmountInWords writes $amountPaise paise in $language', ({amountPaise, language, accepted}) => {
  expect(accepted).toContain(formatAmountInWords(amountPaise, language).normalize('NFC'));
});

test('formatAmountInWords writes a zero total', () => {
  expect(formatAmountInWords(0, 'en')).toBe('Zero Rupees');
});
