import {launchChromium} from '../../dev/chromium';

/** Every `newPage` returns the same page, because opening one costs more than printing. Uses must not overlap. */
export async function launchSinglePageBrowser() {
  const browser = await launchChromium();
  const page = await browser.newPage({offline: true});
  page.close = async () => {};
  return {newPage: async () => page, close: () => browser.close()};
}
