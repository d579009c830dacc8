import type {Page} from 'playwright-core';

/** Returns the HTML of each input or focusable element that lacks an accessibility role or label. */
export function listUnlabeledControls(page: Page): Promise<string[]> {
  return page
    .locator('#root :is(input, textarea, button, [tabindex="0"]):not([aria-hidden="true"] *)')
    .and(page.locator(':not([aria-label]:is(input, textarea, [role]))'))
    .evaluateAll(elements => elements.map(element => element.outerHTML.slice(0, 300)));
}
