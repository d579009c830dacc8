import Mustache from 'mustache';
import type {Language} from '../../../domain/language';
import type {PlatformServices} from '../../platform/services';
import {detectScript, getFontFamily, type Script} from '../../theme';

export const PDF_MIME = 'application/pdf';

export interface HtmlDocument {
  language: Language;
  title: string;
  /** The text of the `h1`, which decides the display face to embed. */
  heading: string;
  widthPoints: number;
  heightPoints: number;
  /** Must hold no text from users. */
  css: string;
  /** Markup in which users' text is already escaped. */
  bodyHtml: string;
}

// The converter's WebView has JavaScript and file access on, so the policy allows neither.
const PAGE_TEMPLATE = `<!DOCTYPE html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:">
<title>{{title}}</title>
<style>
{{#fontFaces}}
@font-face { font-family: {{alias}}; font-weight: {{weight}}; font-display: swap; src: url(data:font/ttf;base64,{{{base64}}}); }
{{/fontFaces}}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font-family: print-devanagari, print-gujarati, sans-serif; overflow-wrap: break-word; }
h1 { font-family: display, print-devanagari, sans-serif; font-weight: 700; }
{{{css}}}
</style>
</head>
<body>{{{bodyHtml}}}</body>
</html>`;

function listFontFaces({heading, bodyHtml}: HtmlDocument): {alias: string; weight: number; fontFamily: string}[] {
  // The Devanagari face also sets Latin text, digits and ₹.
  const scripts: Script[] = detectScript(bodyHtml) === 'gujarati' ? ['devanagari', 'gujarati'] : ['devanagari'];
  return [
    {alias: 'display', weight: 700, fontFamily: getFontFamily(detectScript(heading), 'Bold', 'display')},
    ...scripts.flatMap(script => [
      {alias: `print-${script}`, weight: 400, fontFamily: getFontFamily(script, 'Regular', 'print')},
      {alias: `print-${script}`, weight: 600, fontFamily: getFontFamily(script, 'SemiBold', 'print')},
    ]),
  ];
}

/** Embeds the fonts that `document` needs and prints it, with no network, to `filePath`. Returns `filePath`. */
export async function printDocument(
  {files, pdfGenerator}: Pick<PlatformServices, 'files' | 'pdfGenerator'>,
  document: HtmlDocument,
  filePath: string,
): Promise<string> {
  const fontFaces = await Promise.all(
    listFontFaces(document).map(async face => ({...face, base64: await files.readFontBase64(face.fontFamily)})),
  );
  const temporaryPath = await pdfGenerator.generatePdf({
    html: Mustache.render(PAGE_TEMPLATE, {...document, fontFaces}),
    widthPoints: document.widthPoints,
    heightPoints: document.heightPoints,
  });
  await files.moveFile(temporaryPath, filePath);
  return filePath;
}
