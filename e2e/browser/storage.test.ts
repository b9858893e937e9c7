import { PRIVATE_ROOT } from '@crosslane/core';
import { expect, test } from 'vitest';
import { offerFiles, receiveFiles, waitForAssertion } from './support/peer-actions.ts';
import { openApp } from './support/test-app.ts';
import { listFiles, writeRandomFile } from './support/test-files.ts';
import { pressControl, pressControls, waitForText } from './support/user-actions.ts';

test('Settings shows the size of the received files', async () => {
  const app = await openApp();
  await receiveFiles(app, [writeRandomFile('notes.pdf', 2_400_000)]);

  await pressControl(app.page, 'Settings');

  await waitForText(app.page, '2.4 MB');
});

test('"Clear partial data" deletes the data of an interrupted transfer', async () => {
  const app = await openApp();
  const { page, host, peer } = app;
  const privateDirectory = host.device.getFilePath({ root: PRIVATE_ROOT, path: '' });
  await host.controls.setNetworkMode('slow');
  await offerFiles(app, [writeRandomFile('backup.img', 60_000_000)]);
  await pressControl(page, 'Accept');
  await waitForAssertion(() => expect(peer.engine.transfers.listTransfers()[0]!.doneBytes).toBeGreaterThan(5_000_000));
  await host.controls.setNetworkMode('offline');
  await waitForText(page, 'Connection lost');
  expect(listFiles(privateDirectory)).toHaveLength(1);

  await pressControls(page, 'Back', 'Settings', 'Clear partial data', 'Clear');

  await waitForText(page, 'Partial data cleared');
  expect(listFiles(privateDirectory)).toEqual([]);
});
