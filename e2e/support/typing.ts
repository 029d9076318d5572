import type { Locator } from '@playwright/test';

const BETWEEN_KEYS_MS = 10;
// Longer than the app waits before it acts on half-typed text.
const HESITATION_MS = 350;

/** Replaces a field's text as a person does: key by key, hesitating once before the last key. */
export async function typeInto(field: Locator, text: string) {
  const keys = [...text];
  await field.selectText();
  await field.pressSequentially(keys.slice(0, -1).join(''), { delay: BETWEEN_KEYS_MS });
  await field.page().waitForTimeout(HESITATION_MS);
  await (text ? field.page().keyboard.type(keys.slice(-1).join('')) : field.press('Backspace'));
}

/** Two taps on one spot, 175 ms apart, whatever lies there by the second. */
export async function doubleTap(control: Locator) {
  await control.hover();
  const { x, y, width, height } = (await control.boundingBox())!;
  const tap = () => control.page().mouse.click(x + width / 2, y + height / 2);
  await Promise.all([tap(), new Promise((resolve) => setTimeout(resolve, 175)).then(tap)]);
}
