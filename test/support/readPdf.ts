import jsQR from 'jsqr';
import {getDocument, OPS} from 'pdfjs-dist/legacy/build/pdf.mjs';

const FONT_NAME_PATTERN = /(?<=\/FontName \/[A-Z]{6}\+)\S+/g;

function openDocument(bytes) {
  // PDF.js detaches the array that it is given.
  return getDocument({data: new Uint8Array(bytes)}).promise;
}

async function readPage(document, pageNumber) {
  const page = await document.getPage(pageNumber);
  const {width, height} = page.getViewport({scale: 1});
  const {items} = await page.getTextContent();
  return {
    widthPoints: Math.round(width),
    heightPoints: Math.round(height),
    text: items.map(({str, hasEOL}) => (hasEOL ? `${str} ` : str)).join(''),
  };
}

/** Reads a PDF's text, with each line break as a space. PDF.js cannot map every Indic conjunct back to its letters. */
export async function readPdf(bytes) {
  const document = await openDocument(bytes);
  const pages = await Promise.all(Array.from({length: document.numPages}, (_, index) => readPage(document, index + 1)));
  const fontNames = Buffer.from(bytes).toString('latin1').match(FONT_NAME_PATTERN);
  return {pages, text: pages.map(({text}) => text).join(' '), fontNames: [...new Set(fontNames)].sort()};
}

/** Returns each glyph that the first page draws. Glyph 0 is the box for a character that the font lacks. */
export async function readPdfGlyphs(bytes) {
  const page = await (await openDocument(bytes)).getPage(1);
  const {fnArray, argsArray} = await page.getOperatorList();
  return argsArray
    .filter((_, index) => fnArray[index] === OPS.showText)
    .flat(2)
    .filter(operand => typeof operand === 'object')
    .map(({originalCharCode, unicode}) => ({glyphId: originalCharCode, text: unicode}));
}

/** Renders the first page at 144 dpi and returns the text of its QR code, if one decodes. */
export async function decodePdfQrCode(bytes) {
  const document = await openDocument(bytes);
  const page = await document.getPage(1);
  const viewport = page.getViewport({scale: 2});
  const {canvas, context} = document.canvasFactory.create(viewport.width, viewport.height);
  await page.render({canvas, viewport}).promise;
  const {data, width, height} = context.getImageData(0, 0, canvas.width, canvas.height);
  return jsQR(data, width, height)?.data;
}
