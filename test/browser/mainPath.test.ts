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
    const {page, pressControl, enterText, waitForText, loggedErrors, closePage} = await openPreview();

    await enterText('Mobile number', createRandomMobile());
    await pressControl('Continue');
    const notice = await page.getByText('Development code').textContent();
    await enterText('6-digit code', notice.slice(-6));

    await enterText('Your name', 'Sunil Kale');
    await enterText('Organization name', 'Navjeevan Mitra Mandal');
    await pressControl('Type');
    await pressControl('Festival group');
    await pressControl('Create organization');
    await waitForText('No receipts yet');

    await pressControl('New receipt');
    await enterText('Donor', '9876543210');
    await enterText('Donor name', 'Anjali Deshpande');
    await pressControl('Add donor');
    await enterText('Amount', '501');
    await pressControl('Confirm');
    await pressControl('Issue');

    await waitForText('Receipt NMM-1');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      pressControl('Save or share PDF').then(() => pressControl('Save to phone')),
    ]);
    const pdf = await readPdf(await readFile(await download.path()));
    expect(pdf.text).toMatch(/NMM-1.*Anjali Deshpande.*Five Hundred One Rupees Only/);

    await page.reload();
    await pressControl('History');
    await waitForText(/^NMM-1\s· Contribution/);
    expect(loggedErrors).toEqual([]);
    await closePage();
  },
  TEST_TIMEOUT_MS,
);
