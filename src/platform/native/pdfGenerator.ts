import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import {generatePDF} from 'react-native-html-to-pdf';
import {colors} from '../../theme';
import type {PdfGenerator, PdfRequest} from '../pdf';

// iOS has no timeout. Android's own is 30 s, and it refuses the next conversion until that has elapsed.
const CONVERSION_TIMEOUT_MS = 35_000;

async function convertHtml({html, widthPoints, heightPoints}: PdfRequest): Promise<string> {
  const {filePath} = await pTimeout(
    generatePDF({
      html,
      width: widthPoints,
      height: heightPoints,
      padding: 0,
      bgColor: colors.background,
      shouldPrintBackgrounds: true,
    }),
    {milliseconds: CONVERSION_TIMEOUT_MS},
  );
  return filePath;
}

/** Runs one conversion at a time: Android rejects a concurrent call, and iOS loses the first call's promise. */
export function createNativePdfGenerator(): PdfGenerator {
  const runExclusively = pLimit(1);
  return {generatePdf: request => runExclusively(convertHtml, request)};
}
