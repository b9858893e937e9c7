import { getScenarioName } from '@crosslane/dev/scenarios/scenario-controls.ts';
import type { Scenario, ScenarioStep } from '@crosslane/dev/scenarios/scenario.ts';
import type { Page } from 'playwright-core';
import { holdControl, pressControl, swipeControlLeft, typeText, waitForRender, waitForText } from './user-actions.ts';

export interface ScenarioOptions {
  previewUrl: string;
  platform: 'ios' | 'android';
  fontScale?: number;
}

async function showScenario(page: Page, scenarioName: string, options: ScenarioOptions): Promise<void> {
  const isAppRunning = await page.evaluate(
    () => 'scenarioControls' in globalThis && !document.querySelector('#root:empty'),
  );
  if (isAppRunning) {
    await page.mouse.move(0, 0);
    await page.mouse.up();
    await page.evaluate((name) => scenarioControls.showScenario(name), scenarioName);
  } else {
    const { previewUrl, platform, fontScale = 1 } = options;
    const query = { scenario: scenarioName, theme: platform, fontScale: String(fontScale), frame: 'none' };
    await page.goto(`${previewUrl}?${new URLSearchParams(query).toString()}`);
  }
  await page.getByRole('button').first().waitFor();
}

function runStep(page: Page, step: ScenarioStep, stepIndex: number): Promise<void> {
  if ('press' in step) return pressControl(page, step.press);
  if ('longPress' in step) return holdControl(page, step.longPress);
  if ('swipeLeft' in step) return swipeControlLeft(page, step.swipeLeft);
  if ('type' in step) return typeText(page, step.into, step.type);
  if ('waitFor' in step) return waitForText(page, step.waitFor);
  return page.evaluate((index) => scenarioControls.runStep(index), stepIndex);
}

async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(async () => {
    for (const image of document.images) image.loading = 'eager';
    const finiteAnimations = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled([
      document.fonts.ready,
      ...Array.from(document.images, (image) => image.decode()),
      ...finiteAnimations.map((animation) => animation.finished),
    ]);
  });
  await waitForRender(page);
}

/**
 * Shows the scenario, performs its steps, and waits for its expected text, fonts, images and animations. Every call
 * with one `page` must pass the same `options`.
 */
export async function runScenario(page: Page, scenario: Scenario, options: ScenarioOptions): Promise<void> {
  await showScenario(page, getScenarioName(scenario), options);
  for (const [stepIndex, step] of scenario.steps.entries()) await runStep(page, step, stepIndex);
  await waitForText(page, scenario.expectedText);
  await waitUntilSettled(page);
}
