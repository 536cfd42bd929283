import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';

/** Fails for anything serious that axe finds on the screen that is showing. */
export const expectAccessible = async (page: Page, screen = 'the screen') => {
  // Evaluated, since the page's content security policy refuses an added script tag.
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    'axe.run({ resultTypes: ["violations"] })',
  );
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
  expect(serious, `what axe finds on ${screen}`).toEqual([]);
};
