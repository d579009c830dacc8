import type {Page} from 'playwright-core';

/** Delays every Firestore request and callable whose body contains `text` until the returned function is called. */
export async function delayRequests(page: Page, text: string): Promise<() => void> {
  let resumeRequests = (): void => {};
  const resumption = new Promise<void>(resolve => (resumeRequests = resolve));
  await page.route(
    url => url.origin !== new URL(page.url()).origin,
    async route => {
      if (route.request().postData()?.includes(text)) {
        await resumption;
      }
      await route.continue();
    },
  );
  return resumeRequests;
}
