import type {Page} from 'playwright-core';

const MAX_BLANK_SCREENSHOT_BYTES = 20_000;
const MAX_ATTEMPT_COUNT = 60;
const POLL_INTERVAL_MS = 500;

/** Chromium's PDF viewer raises no event when it has drawn a page, so this polls until its screenshot is not blank. */
export async function waitForPdfPage(page: Page): Promise<void> {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    await page.waitForTimeout(POLL_INTERVAL_MS);
    const screenshot = await page.getByTitle('PDF', {exact: true}).screenshot();
    if (screenshot.length > MAX_BLANK_SCREENSHOT_BYTES) {
      return;
    }
  }
  throw new Error(`The PDF viewer must draw a page within ${MAX_ATTEMPT_COUNT} polls of ${POLL_INTERVAL_MS} ms`);
}
