import {FUNCTIONS_URL} from '../../dev/emulatorSettings';
import {createChromiumPrinting} from '../../dev/standIns/chromiumPrinting';
import {createMemoryWorkspace} from '../../dev/standIns/memoryWorkspace';
import {prepareReceiptPdf} from '../../src/services/documents/receiptPdf';

const ONE_PIXEL_PNG_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

/** Prints a receipt with Chromium as the app does. Returns the PDF's bytes and the HTML that was printed. */
export async function printReceipt(browser, receipt, language = 'en') {
  const {files, pdfGenerator} = createChromiumPrinting(browser);
  const generatePdf = jest.spyOn(pdfGenerator, 'generatePdf');
  const platform = {
    files,
    pdfGenerator,
    mediaStore: {getUrl: async () => ONE_PIXEL_PNG_URI},
    firebase: {functionsUrl: FUNCTIONS_URL},
  };
  const {filePath} = await prepareReceiptPdf(platform, createMemoryWorkspace(files), receipt, language);
  return {bytes: files.readBytes(filePath), html: generatePdf.mock.calls[0][0].html};
}
