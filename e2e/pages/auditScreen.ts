import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

/** Runs in the page. Lists visible text that passes the window's sides or is cut by its own box. */
function listClippedText() {
  return Array.from(document.querySelectorAll<HTMLElement>('div[dir], h1'))
    .filter(element => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter(element => {
      const { left, right } = element.getBoundingClientRect();
      return left < 0 || right > innerWidth || element.scrollWidth > element.clientWidth + 1;
    })
    .map(element => element.textContent);
}

/** Saves a screenshot beside the test's results, and checks accessibility and clipping. */
export async function auditScreen(page: Page, name: string) {
  // A trial hover waits until the sheet has stopped moving.
  const sheetTitle = page.getByRole('dialog').getByRole('heading').first();
  if (name.endsWith('sheet')) await sheetTitle.hover({ trial: true });
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  expect.soft(seriousViolations, `axe violations on ${name}`).toEqual([]);
  expect.soft(await page.evaluate(listClippedText), `clipped text on ${name}`).toEqual([]);
}
