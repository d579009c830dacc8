import jsQR from 'jsqr';

// unpdf is ESM only. Node's own require can load it; Jest's cannot.
const requireWithNode = process.getBuiltinModule('module').createRequire(__filename);
const canvasLibrary = requireWithNode('@napi-rs/canvas');
const {getDocumentProxy, renderPageAsImage} = requireWithNode('unpdf');

const RENDER_SCALE = 2;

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

/** Reads a PDF's text, with each line break as a space. PDF.js cannot map Indic conjuncts back to their letters. */
export async function readPdf(bytes) {
  const document = await getDocumentProxy(new Uint8Array(bytes));
  const pages = await Promise.all(Array.from({length: document.numPages}, (_, index) => readPage(document, index + 1)));
  const fontNames = Buffer.from(bytes)
    .toString('latin1')
    .match(/(?<=\/FontName \/[A-Z]{6}\+)\S+/g);
  return {pages, text: pages.map(({text}) => text).join(' '), fontNames: [...new Set(fontNames)].sort()};
}

/** Renders the first page at 144 dpi and returns the text of its QR code, if one decodes. */
export async function decodePdfQrCode(bytes) {
  const png = await renderPageAsImage(new Uint8Array(bytes), 1, {
    scale: RENDER_SCALE,
    canvasImport: async () => canvasLibrary,
  });
  const image = await canvasLibrary.loadImage(png);
  const {width, height} = image;
  const context = canvasLibrary.createCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);
  return jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data;
}
