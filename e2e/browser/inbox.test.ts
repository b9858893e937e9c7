import { LAPTOP_PEER } from '@crosslane/dev/sample-peers/profiles.ts';
import { expect, test } from 'vitest';
import { receiveFiles } from './support/peer-actions.ts';
import { openApp } from './support/test-app.ts';
import { hashFiles, writeRandomFile } from './support/test-files.ts';
import { pressControls, typeText, waitForText, waitForTextRemoval } from './support/user-actions.ts';

async function openFilledInbox() {
  const app = await openApp();
  await receiveFiles(
    app,
    ['Budget.pdf', 'Café menu.pdf', 'Tickets.pdf'].map((name) => writeRandomFile(name)),
  );
  await waitForText(app.page, 'Tickets.pdf');
  return app;
}

test('deleting an item removes its file and no other', async () => {
  const { page, host } = await openFilledInbox();

  await pressControls(page, 'Select', 'Budget.pdf', 'Delete');
  await waitForText(page, 'Delete “Budget.pdf”?');
  await pressControls(page, 'Delete');

  await waitForTextRemoval(page, 'Budget.pdf');
  expect(Object.keys(hashFiles(host.device.inboxDirectory))).toEqual(['Café menu.pdf', 'Tickets.pdf']);
});

test('search ignores letter case and accents', async () => {
  const { page } = await openFilledInbox();

  await typeText(page, 'Search files', 'CAFE');

  await waitForTextRemoval(page, 'Budget.pdf');
  await waitForText(page, 'Café menu.pdf');
});

test('selected files are forwarded to another device unchanged', async () => {
  const { page, host } = await openFilledInbox();
  const laptop = await host.startPeer(LAPTOP_PEER);
  const receivedHashes = hashFiles(host.device.inboxDirectory);

  await pressControls(
    page,
    'Select',
    'Budget.pdf',
    'Tickets.pdf',
    'Forward',
    `Select ${laptop.name}`,
    'Send to 1 device',
  );

  await waitForText(page, 'All 2 files verified');
  expect(hashFiles(laptop.inboxDirectory)).toEqual({
    'Budget.pdf': receivedHashes['Budget.pdf'],
    'Tickets.pdf': receivedHashes['Tickets.pdf'],
  });
});
