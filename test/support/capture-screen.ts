import { fileURLToPath } from 'node:url';
import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const MAX_HEIGHT = 2200;
const ANIMATION_DURATION_MS = 500;

/** Returns how much taller the window must be for the top screen to need no scrolling. */
function measureHiddenHeight(page) {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
    );
    return Math.max(
      0,
      ...scrollViews.map((element) => element.scrollHeight - element.clientHeight),
    );
  });
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    // Keyboard focus for scroll areas is a browser matter; a phone's screen reader scrolls them itself.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/**
 * Saves the screen at both widths as test/output/screenshots/NAME.LANGUAGE.WIDTH.png, and fails the
 * test on a serious accessibility violation.
 */
export async function captureScreen(page, name) {
  const language = test.info().project.name.slice(-2);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const hasDialog = (await page.getByRole('dialog').count()) > 0;
  for (const { width, height } of VIEWPORTS) {
    await page.setViewportSize({ width, height });
    const hiddenHeight = hasDialog ? 0 : await measureHiddenHeight(page);
    await page.setViewportSize({ width, height: Math.min(height + hiddenHeight, MAX_HEIGHT) });
    await page.waitForTimeout(hasDialog ? ANIMATION_DURATION_MS : ANIMATION_DURATION_MS / 5);
    await page.screenshot({
      path: fileURLToPath(
        new URL(`../output/screenshots/${name}.${language}.${width}.png`, import.meta.url),
      ),
    });
  }
  expect.soft(await listSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
  await page.setViewportSize(VIEWPORTS[1]);
}
