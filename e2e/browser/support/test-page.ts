import type { BrowserContextOptions, Page } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';
import { collectPageErrors, launchChromium } from './chromium.ts';

export const PHONE_PAGE_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  reducedMotion: 'reduce',
  permissions: ['clipboard-read', 'clipboard-write'],
};

/** Opens a phone-sized page until the test ends. The test fails when the page logs an error. */
export async function openTestPage(options: BrowserContextOptions = {}): Promise<Page> {
  const browser = await launchChromium();
  const page = await browser.newPage({ ...PHONE_PAGE_OPTIONS, ...options });
  const pageErrors = collectPageErrors(page);

  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail') console.log(await page.locator('body').ariaSnapshot().catch(String));
    await browser.close();
    expect(pageErrors).toEqual([]);
  });
  return page;
}
