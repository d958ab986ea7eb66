import AxeBuilder from '@axe-core/playwright';
import type { Locator } from '@playwright/test';
import { expect } from '../support/journey';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Waits for `content` to be visible, then asserts that axe finds no WCAG 2.2 AA violation on its page. */
export async function expectNoViolations(content: Locator) {
  await expect(content).toBeVisible();
  // Legacy mode opens no second page. It skips only cross-origin frames, which these screens lack.
  const axe = new AxeBuilder({ page: content.page() })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] });
  const { violations } = await axe.withTags(WCAG_AA_TAGS).analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
  expect(descriptions).toEqual([]);
}
