import {createBackend} from '../../dev/backend';
import {FUNCTIONS_URL} from '../../dev/emulatorSettings';
import {addDonor, addOrganization, addReceipt} from '../../dev/fixtures';
import {getOrganizationPath} from '../../domain/paths';
import {buildVerificationUrl} from '../../domain/verification';
import {cancelReceipt} from '../support/receiptFixtures';

const backend = createBackend({clock: {now: () => new Date('2027-03-31T18:30:00Z')}});
let owner;

beforeAll(async () => {
  owner = await addOrganization(backend);
});

/** `texts` holds the page's heading and values, as HTML with only its slashes unescaped. */
async function fetchPage({verificationToken}) {
  const response = await fetch(buildVerificationUrl(FUNCTIONS_URL, verificationToken));
  const html = await response.text();
  const texts = [...html.matchAll(/<(h1|dd)[^>]*>(.*)<\/\1>/g)].map(match => match[2].replaceAll('&#x2F;', '/'));
  return {status: response.status, headers: Object.fromEntries(response.headers), html, texts};
}

test("a receipt's link opens a page with its details", async () => {
  const {texts} = await fetchPage(await addReceipt(backend, await addOrganization(backend)));

  expect(texts).toEqual(['Valid receipt', 'Navjeevan Mitra Mandal', 'NMM-1', '01/04/2027', '₹501']);
});

test('the page of a cancelled receipt says so and holds nothing about the donor', async () => {
  const donorId = await addDonor(backend, owner, {name: 'Meera', mobile: '9123456789', address: 'Kothrud'});
  const receipt = await addReceipt(backend, owner, {donorId, purpose: 'Memorial', mode: 'cheque', reference: '004512'});
  await cancelReceipt(backend, owner, receipt, 'Bounced');

  const {texts, html} = await fetchPage(receipt);

  expect(texts[0]).toBe('Cancelled receipt');
  expect(html).not.toMatch(/Meera|9123456789|Kothrud|Memorial|004512|Bounced/);
});

test("the page has the organization's current language and the name that was printed", async () => {
  const receipt = await addReceipt(backend, await addOrganization(backend));
  await backend.firestore.doc(getOrganizationPath(receipt.orgId)).update({language: 'mr', name: 'Renamed'});

  expect((await fetchPage(receipt)).texts.slice(0, 2)).toEqual(['पावती ग्राह्य आहे', 'Navjeevan Mitra Mandal']);
});

test("markup in the organization's name shows as text", async () => {
  const name = '</title></style><script><img onerror>';

  const {texts, html} = await fetchPage(await addReceipt(backend, await addOrganization(backend, {name})));

  expect(texts[1]).toBe('&lt;/title&gt;&lt;/style&gt;&lt;script&gt;&lt;img onerror&gt;');
  expect(html).not.toMatch(/<script|<img/);
});

test('the page is neither indexed nor cached', async () => {
  const {headers} = await fetchPage(await addReceipt(backend, owner));

  expect(headers).toMatchObject({'x-robots-tag': 'noindex, nofollow', 'cache-control': 'no-store'});
});

test.each([
  ['an unknown token', '0'.repeat(32)],
  ['a truncated token', '5f0c1e'],
  ['no token', ''],
])('%s gets the not-found page', async (_description, verificationToken) => {
  expect(await fetchPage({verificationToken})).toMatchObject({status: 404, texts: ['Receipt not found']});
});
