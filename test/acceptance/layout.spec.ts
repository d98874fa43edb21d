import { expect, test } from '../browser/fixtures';
import {
  emulateFontScale,
  findOverflowingText,
  findSmallTouchTargets,
} from '../browser/layoutChecks';
import { PHONE_SIZES } from '../browser/phoneSizes';

// `npm run screenshots` runs the same checks on every other screen and state.
const MAIN_PATHS = [
  '/',
  '/portfolio',
  '/holding-editor?symbol=AAPL',
  '/chat/new',
  '/coach?section=plan',
  '/calculators/compound_growth',
  '/research',
  '/tickers/AAPL',
  '/community',
  '/settings',
];

test.use({ viewport: PHONE_SIZES.small.viewport });

async function openLoadedScreen({ app, page }, path: string) {
  await app.openAsTestLogin('mid-career', path);
  await page.waitForLoadState('networkidle');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

for (const path of MAIN_PATHS) {
  test(`${path} has no touch target under 44 points`, async ({ app, page }) => {
    await openLoadedScreen({ app, page }, path);
    expect(await findSmallTouchTargets(page)).toEqual([]);
  });

  test(`${path} holds its text at twice the size`, async ({ app, page }) => {
    await emulateFontScale(page, 2);
    await openLoadedScreen({ app, page }, path);
    expect(await findOverflowingText(page)).toEqual([]);
  });
}

test('the touch target check reports a small button', async ({ app, page }) => {
  await app.openAsNewUser();
  await page.addStyleTag({ content: '[aria-label="Settings"] { height: 43px !important }' });
  await expect.poll(() => findSmallTouchTargets(page)).toEqual(['"Settings" is 44 by 43 points']);
});

test('the overflow check reports text that is wider than its parent', async ({ app, page }) => {
  await app.openAsNewUser();
  await page.addStyleTag({ content: '[role="heading"] { min-width: 999px !important }' });
  await expect
    .poll(() => findOverflowingText(page))
    .toContainEqual(expect.stringContaining('"Good morning"'));
});
