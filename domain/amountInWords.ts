import {ToWordsCore} from 'to-words/core';
import EnglishLocale from 'to-words/en-IN';
import GujaratiLocale from 'to-words/gu-IN';
import HindiLocale from 'to-words/hi-IN';
import MarathiLocale from 'to-words/mr-IN';
import type {ConstructorOf, LocaleConfig, LocaleInterface} from 'to-words/types';
import type {Language} from './language';

/** Replaces or adds `words`. to-words requires the mapping in descending order. */
function overrideNumberWords(config: LocaleConfig, words: Record<number, string>): void {
  config.numberWordsMapping = [
    ...config.numberWordsMapping.filter(({number}) => !(String(number) in words)),
    ...Object.entries(words).map(([number, value]) => ({number: Number(number), value})),
  ].sort((first, second) => Number(second.number) - Number(first.number));
}

class CorrectedHindiLocale extends HindiLocale {
  constructor() {
    super();
    overrideNumberWords(this.config, {44: 'चौवालीस', 51: 'इक्यावन'});
    this.config.exactWordsMapping = [{number: 100, value: 'एक सौ'}];
  }
}

class CorrectedMarathiLocale extends MarathiLocale {
  constructor() {
    super();
    overrideNumberWords(this.config, {
      54: 'चौपन्न',
      61: 'एकसष्ट',
      62: 'बासष्ट',
      63: 'त्रेसष्ट',
      64: 'चौसष्ट',
      65: 'पासष्ट',
      66: 'सहासष्ट',
      67: 'सदुसष्ट',
      68: 'अडुसष्ट',
      74: 'चौऱ्याहत्तर',
    });
    this.config.exactWordsMapping = [{number: 100, value: 'शंभर'}];
  }
}

class CorrectedGujaratiLocale extends GujaratiLocale {
  constructor() {
    super();
    overrideNumberWords(this.config, {
      19: 'ઓગણીસ',
      100: 'એકસો',
      200: 'બસો',
      300: 'ત્રણસો',
      400: 'ચારસો',
      500: 'પાંચસો',
      600: 'છસો',
      700: 'સાતસો',
      800: 'આઠસો',
      900: 'નવસો',
    });
    this.config.namedLessThan1000 = true;
    this.config.currency.fractionalUnit.singular = 'પૈસો';
  }
}

function createConverter(locale: ConstructorOf<LocaleInterface>): ToWordsCore {
  return new ToWordsCore({converterOptions: {currency: true, doNotAddOnly: true}}).setLocale(locale);
}

const CONVERTERS: Record<Language, ToWordsCore> = {
  en: createConverter(EnglishLocale),
  hi: createConverter(CorrectedHindiLocale),
  mr: createConverter(CorrectedMarathiLocale),
  gu: createConverter(CorrectedGujaratiLocale),
};

/** Uses the Indian system (lakh, crore). The receipt template adds "Only". */
export function formatAmountInWords(amountPaise: number, language: Language): string {
  return CONVERTERS[language].convert(amountPaise / 100);
}
