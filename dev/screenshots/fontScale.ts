import type {Page} from 'playwright-core';
import type {TextProps} from 'react-native';

interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: TextProps | null;
}

const SCALED_TEXT_CSS = `
  [data-font-size] {
    font-size: attr(data-font-size px) !important;
    line-height: attr(data-line-height px, normal) !important;
  }`;

/** Runs in the page, so it can refer to nothing outside its own body. */
function observeTextElements(fontScale: number): void {
  // react-native-web drops the font scaling props, so they are read from the components that rendered `element`.
  function getTextProps(element: HTMLElement): TextProps {
    const props: TextProps = {};
    const hostFiber: Fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    for (let fiber = hostFiber.return; fiber && !fiber.stateNode; fiber = fiber.return) {
      props.allowFontScaling ??= fiber.memoizedProps?.allowFontScaling;
      props.maxFontSizeMultiplier ??= fiber.memoizedProps?.maxFontSizeMultiplier;
    }
    return props;
  }

  function calculateScaledMetrics(element: HTMLElement): DOMStringMap {
    const {allowFontScaling, maxFontSizeMultiplier} = getTextProps(element);
    const scale = allowFontScaling === false ? 1 : Math.min(fontScale, maxFontSizeMultiplier || Infinity);
    const {fontSize, lineHeight} = getComputedStyle(element);
    return {fontSize: String(parseFloat(fontSize) * scale), lineHeight: String(parseFloat(lineHeight) * scale)};
  }

  function scaleNewElements(): void {
    const elements = [
      ...document.querySelectorAll<HTMLElement>('#root :is([dir="auto"], input, textarea):not([data-font-size])'),
    ];
    const metrics = elements.map(calculateScaledMetrics);
    elements.forEach((element, index) => Object.assign(element.dataset, metrics[index]));
  }

  new MutationObserver(mutations => {
    mutations.forEach(({target}) => (target as Element).removeAttribute('data-font-size'));
    scaleNewElements();
  }).observe(document.body, {subtree: true, childList: true, attributeFilter: ['class', 'style']});
  scaleNewElements();
}

/**
 * Multiplies the font size and line height of every text and input by `fontScale`, as a phone's setting does.
 * Unlike on a phone, FlashList can measure a recycled cell before its new text is scaled, so rows can overlap.
 */
export async function applyFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addStyleTag({content: SCALED_TEXT_CSS});
  await page.evaluate(observeTextElements, fontScale);
}
