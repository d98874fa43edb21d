import type { Page } from '@playwright/test';

import { FONT_SCALE_STORAGE_KEY } from '../../dev/app-services/browserStorageKeys';

const MIN_TARGET_SIZE = 44;

// react-native-web renders a Text as a span or with dir="auto", so text links are left out.
const TARGET_SELECTOR = [
  'input',
  'textarea',
  ...['button', 'checkbox', 'radio', 'slider', 'switch', 'tab'].map((role) => `[role="${role}"]`),
  '[role="link"]:not(span, [dir="auto"])',
].join();
const TEXT_SELECTOR = '[dir="auto"]:not(input, textarea)';

/** Sets the system text size for pages that load after this call. */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.addInitScript(([key, value]) => localStorage.setItem(key, value), [
    FONT_SCALE_STORAGE_KEY,
    String(fontScale),
  ] as const);
}

/** Describes each control whose size, `hitSlop` included, is under 44 points either way. */
export function findSmallTouchTargets(page: Page) {
  return page.locator(TARGET_SELECTOR).evaluateAll(
    (elements, minSize) =>
      elements.flatMap((element) => {
        if (!element.checkVisibility() || element.closest('[aria-hidden="true"]')) return [];
        // hitSlop never reaches the DOM, so it is read from the props of the element's View.
        const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
        const hitSlop = fiber?.return.memoizedProps.hitSlop ?? 0;
        const box = element.getBoundingClientRect();
        const width = Math.round(box.width + 2 * hitSlop);
        const height = Math.round(box.height + 2 * hitSlop);
        if (width >= minSize && height >= minSize) return [];
        return `"${element.ariaLabel ?? element.textContent}" is ${width} by ${height} points`;
      }),
    MIN_TARGET_SIZE,
  );
}

/** Describes each Text that extends past its parent, or sideways past the view that clips it. */
export function findOverflowingText(page: Page) {
  return page.locator(TEXT_SELECTOR).evaluateAll((elements) =>
    elements.flatMap((element) => {
      const parent = element.parentElement;
      if (!parent || !element.checkVisibility() || !/\w/.test(element.textContent)) return [];
      let clippingView = parent;
      while (clippingView.parentElement && getComputedStyle(clippingView).overflowX === 'visible') {
        clippingView = clippingView.parentElement;
      }
      const scrollsSideways = ['auto', 'scroll'].includes(getComputedStyle(clippingView).overflowX);
      const box = element.getBoundingClientRect();
      const parentBox = parent.getBoundingClientRect();
      const overflow = Math.max(
        box.right - parentBox.right,
        box.bottom - parentBox.bottom,
        scrollsSideways ? 0 : box.right - clippingView.getBoundingClientRect().right,
      );
      if (overflow <= 1) return [];
      return `"${element.textContent}" overflows by ${Math.round(overflow)} points`;
    }),
  );
}
