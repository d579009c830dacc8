import {type Browser, chromium, type LaunchOptions} from 'playwright-core';
import which from 'which';
import type {PdfRequest} from '../src/platform/pdf';

const POINTS_PER_INCH = 72;
const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string | undefined {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  return names.flatMap(name => which.sync(name, {nothrow: true}) ?? [])[0];
}

export function launchChromium(options: LaunchOptions = {}): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    ...options,
  });
}

export async function printPdf(browser: Browser, {html, widthPoints, heightPoints}: PdfRequest): Promise<Buffer> {
  const page = await browser.newPage({offline: true});
  try {
    await page.setContent(html);
    return await page.pdf({
      width: `${widthPoints / POINTS_PER_INCH}in`,
      height: `${heightPoints / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  } finally {
    await page.close();
  }
}
