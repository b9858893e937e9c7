import wasmModuleId from '7z-wasm/7zz.wasm';
import type { SevenZipAssetName } from '@crosslane/core/archive/reader';
import pageModuleId from '@crosslane/core/dist/seven-zip/page.txt';
import workerModuleId from '@crosslane/core/dist/seven-zip/worker.txt';
import { Asset } from 'expo-asset';

/** `npm ci` bundles the two scripts. They end in `.txt` because Metro would compile a `.js` file into the app. */
const MODULE_IDS: Record<SevenZipAssetName, number> = {
  'page.js': pageModuleId,
  'worker.js': workerModuleId,
  '7zz.wasm': wasmModuleId,
};

export async function resolveSevenZipAssetUri(name: SevenZipAssetName): Promise<string> {
  const asset = await Asset.fromModule(MODULE_IDS[name]).downloadAsync();
  return asset.localUri ?? asset.uri;
}
