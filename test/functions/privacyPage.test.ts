import {FUNCTIONS_URL} from '../../dev/emulatorSettings';
import {TRANSLATIONS} from '../../src/i18n/translations';

async function fetchPage(query = '') {
  return (await fetch(`${FUNCTIONS_URL}/privacy${query}`)).text();
}

test('the page gives an address for deletion requests, with no sign-in', async () => {
  expect(await fetchPage()).toContain('href="mailto:support@example.com"');
});

test.each(['en', 'hi', 'mr', 'gu'])('the %s page quotes the label of the deletion row in Settings', async language => {
  expect(await fetchPage(`?language=${language}`)).toContain(`“${TRANSLATIONS[language].settings.deletion}”`);
});

test('an unknown language gets the English page', async () => {
  expect(await fetchPage('?language=fr')).toContain('<h1>Privacy and data deletion</h1>');
});
