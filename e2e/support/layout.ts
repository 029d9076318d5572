import { expect, type Page } from '@playwright/test';

/** Doubles all text but icons, as a phone's largest text setting does. */
export const doubleText = (page: Page) =>
  page.evaluate(() => {
    const texts = [
      ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input, textarea'),
    ]
      .filter((element) => !element.dataset.doubled)
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      });
    for (const { element, fontFamily, fontSize, lineHeight } of texts) {
      if (/ionicons/i.test(fontFamily)) continue;
      element.dataset.doubled = 'yes';
      element.style.fontSize = `calc(${fontSize} * 2)`;
      element.style.lineHeight = `calc(${lineHeight} * 2)`;
    }
  });

/** Fails on text or a control that sticks out at a side of the screen, unless it is in a row that scrolls. */
export async function expectWithinScreen(page: Page) {
  const stickingOut = () =>
    page.evaluate(() => {
      const scrollsSideways = (element: Element | null): boolean =>
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
      return [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, [role="button"]')]
        .filter(
          (element) => element.checkVisibility({ visibilityProperty: true }) && !scrollsSideways(element),
        )
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          return left < -1 || right > window.innerWidth + 1;
        })
        .map((element) => element.ariaLabel ?? element.innerText);
    });
  await expect.poll(stickingOut, { timeout: 3000 }).toEqual([]);
}
