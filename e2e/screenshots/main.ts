import { getScenarioName } from '@crosslane/dev/scenarios/scenario-controls.ts';
import { scenarios } from '@crosslane/dev/scenarios/index.ts';
import { mkdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { launchChromium } from '../browser/support/chromium.ts';
import { startPreviewServer } from '../browser/support/preview-server.ts';
import { captureVariant } from './capture-variant.ts';
import { VARIANTS } from './variants.ts';

const { values: flags } = parseArgs({
  options: {
    name: { type: 'string', default: '' },
    variant: { type: 'string', default: '' },
    'pixel-ratio': { type: 'string', default: '1' },
  },
});

const selectedScenarios = scenarios.filter((scenario) => getScenarioName(scenario).match(flags.name));
const jobs = VARIANTS.filter((variant) => variant.name.match(flags.variant))
  .map((variant) => ({ variant, scenarios: selectedScenarios.filter(({ isMain }) => isMain || !variant.isMainOnly) }))
  .filter((job) => job.scenarios.length > 0);
if (jobs.length === 0) {
  console.error(`no screenshot matches --name "${flags.name}" and --variant "${flags.variant}"`);
  process.exit(1);
}

const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
await mkdir(outputDirectory, { recursive: true });
const server = await startPreviewServer();
const browser = await launchChromium();
try {
  const options = { browser, previewUrl: server.url, outputDirectory, pixelRatio: Number(flags['pixel-ratio']) };
  for (const job of jobs) {
    const failureCount = await captureVariant(job.variant, job.scenarios, options);
    if (failureCount > 0) process.exitCode = 1;
  }
} finally {
  await browser.close();
  server.stop();
}
