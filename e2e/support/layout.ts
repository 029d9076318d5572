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

/** Fails on one of the app's own words that is broken over two lines or cut off. */
export async function expectWordsWhole(page: Page, ownTexts: string[]) {
  const damaged = () =>
    page.evaluate((texts) => {
      const own = new Set(texts);
      const found: string[] = [];
      for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
        const text = element.firstChild;
        if (!(text instanceof Text) || !own.has(text.data)) continue;
        if (!element.checkVisibility({ visibilityProperty: true })) continue;
        const isBroken = [...text.data.matchAll(/\p{L}+/gu)].some(({ index, 0: word }) => {
          const range = new Range();
          range.setStart(text, index);
          range.setEnd(text, index + word.length);
          return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
        });
        const isCut =
          element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight + 4;
        if (isBroken || isCut) found.push(text.data);
      }
      return found;
    }, ownTexts);
  await expect.configure({ soft: true }).poll(damaged, { timeout: 1000 }).toEqual([]);
}
