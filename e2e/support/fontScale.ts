import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/** Emulates the phone's system font size from the next page load. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript(observeTextElements, fontScale);
}

/** Runs in the page. */
function observeTextElements(fontScale: number): void {
  // react-native-web gives each outermost Text and each TextInput this attribute, and SVG text none.
  const textSelector = '[dir="auto"], [dir="auto"] span';
  const scaledProperties = ['font-size', 'line-height'];
  const scaledClassNames = new WeakMap<Element, string>();

  /** react-native-web drops this prop, so it is read from the components that rendered `element`. */
  function findMaxMultiplier(element: Element): number | undefined {
    const [, hostFiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))!;
    let fiber = (hostFiber as Fiber).return;
    for (; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return) {
      if (fiber.memoizedProps?.maxFontSizeMultiplier) {
        return fiber.memoizedProps.maxFontSizeMultiplier;
      }
    }
    // A nested Text inherits the limit.
    return element.matches('span') ? findMaxMultiplier(element.parentElement!) : undefined;
  }

  function scaleChangedElements(): void {
    const elements = [...document.querySelectorAll<HTMLElement>(textSelector)];
    if (elements.every(element => scaledClassNames.get(element) === element.className)) {
      return;
    }
    // Every size is read unscaled, since a nested Text inherits from its parent.
    for (const element of elements) {
      scaledProperties.forEach(property => element.style.removeProperty(property));
    }
    const baseSizes = elements.map(element =>
      scaledProperties.map(property => getComputedStyle(element).getPropertyValue(property)),
    );
    elements.forEach((element, elementIndex) => {
      const scale = Math.min(fontScale, findMaxMultiplier(element) ?? fontScale);
      scaledProperties.forEach((property, index) =>
        element.style.setProperty(property, `calc(${baseSizes[elementIndex][index]} * ${scale})`),
      );
      scaledClassNames.set(element, element.className);
    });
  }

  new MutationObserver(scaleChangedElements).observe(document, {
    subtree: true,
    childList: true,
    attributeFilter: ['class'],
  });
}
