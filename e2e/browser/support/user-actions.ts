import type { Locator, Page } from 'playwright-core';

const CONTROL_ROLES = ['button', 'link', 'tab', 'checkbox', 'switch', 'radio', 'menuitem'] as const;
const POPUP_SELECTOR = 'dialog[open], :popover-open';
const SWIPE_DISTANCE = 120;

/** Returns the open dialog or menu, or else the body. */
function getTopLayer(page: Page): Locator {
  return page.locator(`${POPUP_SELECTOR}, body:not(:has(${POPUP_SELECTOR}))`);
}

/** Drops the matches that are invisible, behind a sheet or on another tab. */
function filterReachable(locator: Locator): Locator {
  return locator.filter({ visible: true }).and(locator.page().locator(':not([inert] *, [aria-hidden=true] .scene *)'));
}

function getControls(page: Page, name: RegExp): Locator {
  const layer = getTopLayer(page);
  const controls = CONTROL_ROLES.reduce(
    (union, role) => union.or(layer.getByRole(role, { name })),
    layer.getByLabel(name),
  );
  return filterReachable(controls);
}

/** Returns the visible elements of the top screen whose text contains `text`. */
export function getText(page: Page, text: string | RegExp): Locator {
  return filterReachable(page.getByText(typeof text === 'string' ? new RegExp(RegExp.escape(text)) : text));
}

export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await getText(page, text).first().waitFor();
}

export async function waitForTextRemoval(page: Page, text: string | RegExp): Promise<void> {
  await getText(page, text).first().waitFor({ state: 'detached' });
}

/** Waits for a control whose accessibility label starts with `label`. An exact match takes precedence. */
export async function findControl(page: Page, label: string): Promise<Locator> {
  const prefixMatch = getControls(page, new RegExp(`^${RegExp.escape(label)}`)).first();
  await prefixMatch.describe(`control "${label}"`).waitFor();
  const exactMatch = getControls(page, new RegExp(`^${RegExp.escape(label)}$`)).first();
  return (await exactMatch.count()) > 0 ? exactMatch : prefixMatch;
}

/** Resolves once the browser has drawn the updates that are pending now. */
export async function waitForRender(page: Page): Promise<void> {
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
}

export async function pressControl(page: Page, label: string): Promise<void> {
  const control = await findControl(page, label);
  await control.click();
  await waitForRender(page);
}

export async function pressControls(page: Page, ...labels: string[]): Promise<void> {
  for (const label of labels) await pressControl(page, label);
}

/** Presses the control and keeps the pointer down. */
export async function holdControl(page: Page, label: string): Promise<void> {
  const control = await findControl(page, label);
  await control.hover();
  await page.mouse.down();
}

export async function swipeControlLeft(page: Page, label: string): Promise<void> {
  const control = await findControl(page, label);
  await control.hover();
  const box = await control.evaluate((element) => element.getBoundingClientRect().toJSON() as DOMRect);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 - SWIPE_DISTANCE, box.y + box.height / 2, { steps: 10 });
  await page.mouse.up();
}

export async function typeText(page: Page, label: string, text: string): Promise<void> {
  await filterReachable(page.getByLabel(label)).and(page.locator('input, textarea')).first().fill(text);
}

/** Presses a control that opens the file chooser, and chooses the file or directory at `chosenPath`. */
export async function choosePath(page: Page, label: string, chosenPath: string): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressControl(page, label)]);
  await fileChooser.setFiles(chosenPath);
}
