import {fork} from 'node:child_process';
import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import {launchChromium} from '../../dev/chromium';
import {createRandomMobile} from '../../dev/fixtures';
import {createDriver} from '../../dev/screenshots/driver';
import {readPdf} from '../support/readPdf';

// The first run includes bundling the preview's dependencies.
const TEST_TIMEOUT_MS = 300_000;

let server;
let browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(async () => {
  server?.disconnect();
  await browser.close();
});

async function openPreview() {
  server = fork(require.resolve('./servePreview'), {execArgv: ['--import=tsx']});
  const [url] = await once(server, 'message');
  return createDriver(browser, url, {language: 'en', viewport: {width: 390, height: 844}}, 'screenshots/mainPath');
}

test(
  'a new owner signs in, issues a cash receipt, downloads its PDF and finds it in History',
  async () => {
    const {page, press, fill, waitForText, loggedErrors, close} = await openPreview();

    await fill('Mobile number', createRandomMobile());
    await press('Continue');
    const notice = await page.getByText('Development code').textContent();
    await fill('6-digit code', notice.slice(-6));

    await fill('Your name', 'Sunil Kale');
    await fill('Organization name', 'Navjeevan Mitra Mandal');
    await press('Type');
    await press('Festival group');
    await press('Create organization');
    await waitForText('No receipts yet');

    await press('New receipt');
    await fill('Donor', '9876543210');
    await fill('Donor name', 'Anjali Deshpande');
    await press('Add donor');
    await fill('Amount', '501');
    await press('Confirm');
    await press('Issue');

    await waitForText('Receipt NMM-1');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      press('Save or share PDF').then(() => press('Save to phone')),
    ]);
    const pdf = await readPdf(await readFile(await download.path()));
    expect(pdf.text).toMatch(/NMM-1.*Anjali Deshpande.*Five Hundred One Rupees Only/);

    await page.reload();
    await press('History');
    await waitForText(/^NMM-1\s· Contribution/);
    expect(loggedErrors).toEqual([]);
    await close();
  },
  TEST_TIMEOUT_MS,
);
