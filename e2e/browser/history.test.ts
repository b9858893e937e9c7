import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { sendFile } from './support/app-actions.ts';
import { offerFiles, receiveFiles, waitForAssertion } from './support/peer-actions.ts';
import { openApp } from './support/test-app.ts';
import { listFiles, writeRandomFile } from './support/test-files.ts';
import { pressControl, pressControls, swipeControlLeft, waitForText } from './support/user-actions.ts';

const SENT = 'To Pixel 9, Completed';
const RECEIVED = 'From Pixel 9, Completed';
const DECLINED = 'From Pixel 9, Declined';

/** Returns the peer and the state of each row, whose label is "peer, time, state, details". */
async function listRows(page: Page) {
  const labels = await page.getByTestId('transfer-row').evaluateAll((rows) => rows.map((row) => row.ariaLabel!));
  return new Set(labels.map((label) => label.split(', ')).map(([peer, , state]) => `${peer}, ${state}`));
}

test('each filter lists only its transfers', async () => {
  const app = await openApp();
  await sendFile(app, writeRandomFile('sent.pdf'));
  await pressControl(app.page, 'Back');
  await receiveFiles(app, [writeRandomFile('received.pdf')]);
  await offerFiles(app, [writeRandomFile('declined.pdf')]);
  await pressControls(app.page, 'Decline', 'Transfers');
  const expectedRowsByFilter = {
    Sending: [SENT],
    Receiving: [RECEIVED, DECLINED],
    Failed: [DECLINED],
    All: [SENT, RECEIVED, DECLINED],
  };

  for (const [filter, expectedRows] of Object.entries(expectedRowsByFilter)) {
    await pressControl(app.page, filter);
    await waitForAssertion(async () => expect(await listRows(app.page), filter).toEqual(new Set(expectedRows)));
  }
});

test('removing a transfer from the history keeps its files', async () => {
  const app = await openApp();
  await receiveFiles(app, [writeRandomFile('notes.pdf')]);
  await pressControl(app.page, 'Transfers');

  await swipeControlLeft(app.page, 'From Pixel 9');
  await pressControls(app.page, 'Remove from history', 'Remove');

  await waitForText(app.page, 'No transfers yet');
  await pressControl(app.page, 'Inbox');
  await waitForText(app.page, 'notes.pdf');
  expect(listFiles(app.host.device.inboxDirectory)).toHaveLength(1);
});

test('the history and the Inbox survive a restart', async () => {
  const app = await openApp();
  await receiveFiles(app, [writeRandomFile('notes.pdf')]);

  await app.page.reload();

  await pressControls(app.page, 'Transfers', 'From Pixel 9', 'Back', 'Inbox');
  await waitForText(app.page, 'notes.pdf');
});
