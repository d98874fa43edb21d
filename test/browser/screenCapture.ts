import { fileURLToPath } from 'node:url';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type CDPSession, type Page } from '@playwright/test';

import { emulateFontScale, findOverflowingText, findSmallTouchTargets } from './layoutChecks';
import { PHONE_SIZES, type PhoneSizeName } from './phoneSizes';

type CaptureOptions = {
  /** Makes the picture as tall as the screen's scrolling content. */
  isFullHeight?: boolean;
};

export type ScreenCapture = (name: string, options?: CaptureOptions) => Promise<void>;

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const FONT_SCALE = Number(process.env.FONT_SCALE ?? 1);
const DIRECTORY_SUFFIX = FONT_SCALE === 1 ? '' : `-text-${FONT_SCALE}`;
const MAX_PICTURE_HEIGHT = 4000;
const LAYOUT_DELAY_MS = 200;

const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'role-img-alt',
];

/**
 * Writes screenshots/<size>/<name>.png for each size in SCREEN_SIZES, by default all three.
 * FONT_SCALE=2 doubles the system text size and writes to screenshots/<size>-text-2.
 */
export async function createScreenCapture(page: Page): Promise<ScreenCapture> {
  const devTools = await page.context().newCDPSession(page);
  await emulatePhone(page, devTools, 'medium');
  await emulateFontScale(page, FONT_SCALE);

  return async (name, { isFullHeight = false } = {}) => {
    for (const sizeName of readSizeNames()) {
      await emulatePhone(page, devTools, sizeName);
      await waitForLayout(page);
      if (isFullHeight) await growToContent(page, sizeName);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${sizeName}${DIRECTORY_SUFFIX}/${name}.png`,
      });
      expect.soft(await findLayoutViolations(page), `layout of ${name}, ${sizeName}`).toEqual([]);
    }
    await emulatePhone(page, devTools, 'medium');
    await waitForLayout(page);
    expect.soft(await findAccessibilityViolations(page), `accessibility of ${name}`).toEqual([]);
  };
}

function readSizeNames() {
  const knownNames = Object.keys(PHONE_SIZES);
  const names = process.env.SCREEN_SIZES?.split(',') ?? knownNames;
  if (!names.every((name) => knownNames.includes(name))) {
    throw new Error(`SCREEN_SIZES is "${names}". Set it to any of ${knownNames}.`);
  }
  return names as PhoneSizeName[];
}

async function emulatePhone(page: Page, devTools: CDPSession, sizeName: PhoneSizeName) {
  const { viewport, insets } = PHONE_SIZES[sizeName];
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
}

/** Measured layouts, such as charts and insets, take a few frames to follow a resize. */
async function waitForLayout(page: Page) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 4; frame += 1) await new Promise(requestAnimationFrame);
  });
}

async function growToContent(page: Page, sizeName: PhoneSizeName) {
  const hiddenHeight = await page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) =>
        ['auto', 'scroll'].includes(getComputedStyle(element).overflowY) &&
        !element.closest('[aria-hidden="true"]'),
    );
    return Math.max(
      0,
      ...scrollViews.map((element) => element.scrollHeight - element.clientHeight),
    );
  });
  const { width, height } = PHONE_SIZES[sizeName].viewport;
  await page.setViewportSize({
    width,
    height: Math.min(height + hiddenHeight, MAX_PICTURE_HEIGHT),
  });
  await waitForLayout(page);
}

async function findLayoutViolations(page: Page) {
  return [...(await findSmallTouchTargets(page)), ...(await findOverflowingText(page))];
}

async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(ACCESSIBILITY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, any }) =>
        `${id}: ${any[0]?.message} in ${html.replace(/ (class|style)="[^"]*"/g, '')}`,
    ),
  );
}
