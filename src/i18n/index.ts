import {createInstance, type i18n as I18n, type TFunction} from 'i18next';
import {type Language, LANGUAGES} from '../../domain/language';
import {groupDigits} from '../../domain/money';
import {type Translation, TRANSLATIONS} from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Translation};
  }
}

/** Groups the digits of `count` and of every placeholder whose name ends in `Count`. */
const countFormatter = {
  type: 'formatter',
  format: (
    value: unknown,
    _format: unknown,
    _language: unknown,
    {interpolationkey}: {interpolationkey: string},
  ): unknown => (typeof value === 'number' && /count$/i.test(interpolationkey) ? groupDigits(value) : value),
} as const;

/** The interface follows its current language, which the session sets. */
export const i18n: I18n = createInstance().use(countFormatter);

void i18n.init({
  lng: 'en',
  resources: Object.fromEntries(LANGUAGES.map(language => [language, {translation: TRANSLATIONS[language]}])),
  initAsync: false,
  // React and the HTML templates escape their own output.
  interpolation: {escapeValue: false, alwaysFormat: true},
});

/** Returns `t` for a document or message whose language can differ from the interface's. */
export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}
