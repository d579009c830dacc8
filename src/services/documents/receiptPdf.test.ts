import {createMemoryMediaStore} from '../../../dev/standIns/memoryMediaStore';
import {createMemoryWorkspace} from '../../../dev/standIns/memoryWorkspace';
import {createNodeFileSystem} from '../../../dev/standIns/nodeFileSystem';
import {buildReceipt} from '../../../test/support/buildReceipt';
import {prepareReceiptPdf} from './receiptPdf';

const LOGO_PATH = 'organizations/organization1/media/logo';
const receiptWithLogo = buildReceipt({snapshot: {logoPath: LOGO_PATH}});

async function createPrinter() {
  const files = createNodeFileSystem();
  const workspace = createMemoryWorkspace(files);
  const mediaStore = createMemoryMediaStore();
  await mediaStore.put(LOGO_PATH, Uint8Array.of(0xff, 0xd8, 0xff), 'image/jpeg');
  const generatePdf = jest.fn(async ({html}) => {
    await files.writeFile('/temporary.pdf', html, 'utf8');
    return '/temporary.pdf';
  });
  const platform = {
    files,
    mediaStore,
    pdfGenerator: {generatePdf},
    firebase: {functionsUrl: 'https://functions.example'},
  };
  return {
    files,
    mediaStore,
    generatePdf,
    workspace,
    preparePdf: (receipt, language = 'en') => prepareReceiptPdf(platform, workspace, receipt, language),
  };
}

test('a prepared PDF is reused', async () => {
  const {preparePdf, generatePdf} = await createPrinter();
  await preparePdf(buildReceipt());

  const {filePath} = await preparePdf(buildReceipt());

  expect(filePath.split('/').at(-1)).toBe('NMM-642 Anjali Deshpande.pdf');
  expect(generatePdf).toHaveBeenCalledTimes(1);
});

test.each([
  ['changing the language', {}, 'gu'],
  ['cancelling', {status: 'cancelled'}, 'en'],
])('%s makes a new PDF', async (_description, fields, language) => {
  const {preparePdf, generatePdf} = await createPrinter();
  await preparePdf(buildReceipt());

  await preparePdf(buildReceipt(fields), language);

  expect(generatePdf).toHaveBeenCalledTimes(2);
});

test('a PDF that the system removed from the cache is made again', async () => {
  const {preparePdf, files} = await createPrinter();
  await preparePdf(buildReceipt());
  await files.removePath('/cache');

  const {filePath} = await preparePdf(buildReceipt());

  expect(await files.hasPath(filePath)).toBe(true);
});

test('a conversion that ends after sign-out leaves no file', async () => {
  const {preparePdf, files, workspace} = await createPrinter();

  await Promise.all([preparePdf(buildReceipt()), workspace.purgeData()]);

  expect([...files.contents.keys()]).toEqual([]);
});

test('a logo that is on the phone is printed with no network', async () => {
  const {preparePdf, mediaStore} = await createPrinter();
  await preparePdf(receiptWithLogo);
  mediaStore.isFailing = true;

  expect(await preparePdf(receiptWithLogo, 'hi')).toMatchObject({isComplete: true});
});

test('a PDF whose logo could not be loaded is not reused', async () => {
  const {preparePdf, mediaStore, generatePdf} = await createPrinter();
  mediaStore.isFailing = true;
  expect(await preparePdf(receiptWithLogo)).toMatchObject({isComplete: false});
  mediaStore.isFailing = false;

  expect(await preparePdf(receiptWithLogo)).toMatchObject({isComplete: true});
  expect(generatePdf.mock.calls.map(([{html}]) => html.includes('<img'))).toEqual([false, true]);
});

test('a receipt without Gujarati text embeds no Gujarati font', async () => {
  const {preparePdf, files} = await createPrinter();
  const readFont = jest.spyOn(files, 'readFontBase64');

  await preparePdf(buildReceipt(), 'mr');

  expect(readFont.mock.calls.flat()).toEqual(['Baloo2-Bold', 'Mukta-Regular', 'Mukta-SemiBold']);
});
