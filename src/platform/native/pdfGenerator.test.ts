import {generatePDF} from 'react-native-html-to-pdf';
import {createNativePdfGenerator} from './pdfGenerator';

jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));

const REQUEST = {html: '<p>Receipt</p>', widthPoints: 595, heightPoints: 420};

beforeEach(() => {
  jest.useFakeTimers();
  generatePDF.mockReset().mockResolvedValue({filePath: '/cache/PDF_1.pdf'});
});

test('generatePdf passes the page size, no padding and no directory', async () => {
  expect(await createNativePdfGenerator().generatePdf(REQUEST)).toBe('/cache/PDF_1.pdf');
  expect(generatePDF.mock.calls).toStrictEqual([
    [{html: '<p>Receipt</p>', width: 595, height: 420, padding: 0, bgColor: '#FFFFFF', shouldPrintBackgrounds: true}],
  ]);
});

test('a second conversion does not start while the first is running', async () => {
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  const generator = createNativePdfGenerator();

  generator.generatePdf(REQUEST);
  generator.generatePdf(REQUEST);
  await jest.advanceTimersByTimeAsync(34_000);

  expect(generatePDF).toHaveBeenCalledTimes(1);
  jest.clearAllTimers();
});

test('a conversion that never settles times out after 35 seconds and the next one runs', async () => {
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  const generator = createNativePdfGenerator();

  const results = Promise.allSettled([generator.generatePdf(REQUEST), generator.generatePdf(REQUEST)]);
  await jest.advanceTimersByTimeAsync(35_000);

  expect(await results).toMatchObject([{reason: {name: 'TimeoutError'}}, {value: '/cache/PDF_1.pdf'}]);
});
