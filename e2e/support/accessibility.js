import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const SERIOUS_IMPACTS = ['serious', 'critical'];

/** Fails the test, without ending it, on a serious or critical axe violation. */
export async function expectAccessible(page, screenName) {
  // The legacy mode needs no second page, and the app has no frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
  expect.soft(descriptions, screenName).toEqual([]);
}
