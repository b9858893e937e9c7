import { scenarios } from '@crosslane/dev/scenarios/index.ts';
import { getScenarioName } from '@crosslane/dev/scenarios/scenario-controls.ts';
import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { afterEach, beforeAll, expect, inject, test } from 'vitest';
import { collectPageErrors, launchChromium } from './support/chromium.ts';
import { runScenario } from './support/run-scenario.ts';
import { PHONE_PAGE_OPTIONS } from './support/test-page.ts';

const AXE_OPTIONS: axe.RunOptions = {
  resultTypes: ['violations'],
  // This rule is about Safari's keyboard focus. A phone's scroll views need no focusable content.
  rules: { 'scrollable-region-focusable': { enabled: false } },
};

const scenariosByName = new Map(scenarios.map((scenario) => [getScenarioName(scenario), scenario]));
let page: Page;
let pageErrors: string[];

beforeAll(async () => {
  const browser = await launchChromium();
  page = await browser.newPage(PHONE_PAGE_OPTIONS);
  pageErrors = collectPageErrors(page);
  await page.addInitScript(axe.source);
  return () => browser.close();
});

afterEach(() => expect(pageErrors.splice(0)).toEqual([]));

function showScenario(scenarioName: string) {
  return runScenario(page, scenariosByName.get(scenarioName)!, { previewUrl: inject('previewUrl'), platform: 'ios' });
}

async function listSeriousViolations() {
  const violations = await page.evaluate(async (options) => (await window.axe.run(options)).violations, AXE_OPTIONS);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

test.each([...scenariosByName.keys()])('%s has no serious accessibility violation', async (scenarioName) => {
  await showScenario(scenarioName);

  expect(await listSeriousViolations()).toEqual([]);
});

test.each(['transfer-detail--camera-roll', 'inbox--large-group', 'inbox--large-directory', 'picker--all-selected'])(
  '%s mounts fewer than 100 rows for 10,000 or more items',
  async (scenarioName) => {
    await showScenario(scenarioName);

    const rowCount = await page.getByTestId(/^(file-row|media-tile)$/).count();

    expect(rowCount).toBeGreaterThan(0);
    expect(rowCount).toBeLessThan(100);
  },
);
