import { createAssets } from '@crosslane/dev/scenarios/sample-data/library.ts';
import { createAssetPager } from './asset-pager.ts';

function createPager(assets) {
  const listAssets = jest.fn(async ({ offset, limit }) => assets.slice(offset, offset + limit));
  return { listAssets, pager: createAssetPager({ listAssets }, null) };
}

test('shares one request between concurrent calls', async () => {
  const { pager, listAssets } = createPager(createAssets(1_000));

  await Promise.all([pager.loadNextPage(), pager.loadNextPage()]);

  expect(listAssets).toHaveBeenCalledTimes(1);
});

test('lists an asset once when a new photo shifts the pages', async () => {
  const assets = createAssets(300);
  const { pager } = createPager(assets);
  await pager.loadNextPage();

  assets.unshift({ ...assets[0], id: 'new' });

  expect(await pager.loadAllAssets()).toHaveLength(300);
});

test('continues after a failed page', async () => {
  const { pager, listAssets } = createPager(createAssets(10));
  listAssets.mockRejectedValueOnce(new Error('library unavailable'));
  await expect(pager.loadNextPage()).rejects.toThrow('library unavailable');

  expect(await pager.loadAllAssets()).toHaveLength(10);
});
