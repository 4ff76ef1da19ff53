// Runs axe on every screen, sheet and dialog, in light and dark.
import { AxeBuilder } from '@axe-core/playwright';

import { visitScenes } from './scenes';
import { expect } from './support/test';

visitScenes({ allPictures: false }, async (page, { name }, theme) => {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, so axe needs no second tab in which to merge their results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
  expect.soft(findings, `${name}, ${theme}`).toEqual([]);
});
