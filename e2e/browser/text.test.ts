import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { waitForAssertion, waitUntilAppIsReachable } from './support/peer-actions.ts';
import { openApp } from './support/test-app.ts';
import { pressControl, pressControls, typeText, waitForText } from './support/user-actions.ts';

const TEXT = 'Ferry at 9:15 ⛴️\n<b>渡轮</b>';

async function receiveText(text: string) {
  const app = await openApp();
  await waitUntilAppIsReachable(app);
  await app.peer.engine.transfers.sendText([app.host.device.id], text);
  await pressControl(app.page, 'Accept');
  await waitForText(app.page, 'Text received');
  return app;
}

function readClipboard(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

test('typed text reaches the peer unchanged', async () => {
  const { page, peer } = await openApp();

  await pressControls(page, peer.name, 'Text, Type or paste');
  await typeText(page, 'Text or link', TEXT);
  await pressControl(page, 'Send');

  await waitForText(page, 'Text delivered');
  expect(await peer.engine.inbox.listGroups()).toMatchObject([{ text: TEXT }]);
});

test('received text reaches the clipboard only through Copy', async () => {
  const { page } = await receiveText(TEXT);
  expect(await readClipboard(page)).toBe('');

  await pressControl(page, 'Copy');

  await waitForAssertion(async () => expect(await readClipboard(page)).toBe(TEXT));
});

test('a received https link opens only through Open', async () => {
  const url = 'https://ferry.test/tickets';
  const { page } = await receiveText(url);
  await page.context().route('https://ferry.test/**', (route) => route.fulfill({ body: 'Tickets' }));
  expect(page.context().pages()).toHaveLength(1);

  await pressControl(page, 'Open');

  await waitForAssertion(() => expect(page.context().pages()[1]?.url()).toBe(url));
});

test('a link with another scheme has no Open action', async () => {
  const { page } = await receiveText('javascript:alert(1)');

  expect(await page.getByRole('button', { name: 'Open' }).count()).toBe(0);
});
