import { getScenarioName } from '@crosslane/dev/scenarios/scenario-controls.ts';
import type { Scenario } from '@crosslane/dev/scenarios/scenario.ts';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import { collectPageErrors } from '../browser/support/chromium.ts';
import { runScenario } from '../browser/support/run-scenario.ts';
import type { Variant } from './variants.ts';

/** Matches the time in the status bar. */
const CLOCK_TIME = new Date(2026, 5, 15, 9, 41);
const STEP_TIMEOUT_MS = 15_000;
const NAVIGATION_TIMEOUT_MS = 300_000;
const MAX_CAPTURE_COUNT = 6;

export interface CaptureOptions {
  browser: Browser;
  previewUrl: string;
  outputDirectory: string;
  pixelRatio: number;
}

/** Captures until two consecutive images are equal, or `MAX_CAPTURE_COUNT` times when an animation is endless. */
async function captureStableImage(page: Page): Promise<Buffer> {
  let image = await page.screenshot({ animations: 'disabled' });
  for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    const previousImage = image;
    image = await page.screenshot({ animations: 'disabled' });
    if (image.equals(previousImage)) break;
  }
  return image;
}

/** Writes one image per scenario, including a scenario that fails. Returns the number of failures. */
export async function captureVariant(
  variant: Variant,
  scenarios: Scenario[],
  options: CaptureOptions,
): Promise<number> {
  const { browser, previewUrl, outputDirectory, pixelRatio } = options;
  const { viewport, colorScheme, platform, fontScale } = variant;
  const page = await browser.newPage({ viewport, colorScheme, deviceScaleFactor: pixelRatio, reducedMotion: 'reduce' });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  const errors = collectPageErrors(page);
  let failureCount = 0;

  for (const scenario of scenarios) {
    const filePath = path.join(outputDirectory, `${getScenarioName(scenario)}--${variant.name}.png`);
    await page.clock.setSystemTime(CLOCK_TIME);
    await runScenario(page, scenario, { previewUrl, platform, fontScale }).catch((error) => errors.push(String(error)));
    await writeFile(filePath, await captureStableImage(page));
    if (errors.length > 0) failureCount++;
    console.log(errors.length > 0 ? `FAILED ${filePath}\n${errors.splice(0).join('\n')}` : filePath);
  }
  await page.close();
  return failureCount;
}
