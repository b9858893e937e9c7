import type { SourceAdapter } from '@crosslane/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAppDirectories, prepareAppDirectories, type AppDirectories } from '../files/directories.ts';
import { SourceStore } from '../sources/source-store.ts';
import { createSourceAdapter } from '../sources/sources.ts';

interface SourceFixture {
  directories: AppDirectories;
  sourceStore: SourceStore;
  sources: SourceAdapter;
  readSourceText: (uri: string) => Promise<string>;
}

/** Each call represents one launch of the app on the same storage. */
export async function createSourceFixture(): Promise<SourceFixture> {
  const directories = getAppDirectories();
  await prepareAppDirectories(directories);
  const sourceStore = new SourceStore(directories, AsyncStorage);
  const sources = createSourceAdapter(directories, sourceStore);

  async function readSourceText(uri: string): Promise<string> {
    const reader = await sources.openSource(uri);
    return new TextDecoder().decode(await reader.read(0, reader.size).finally(() => reader.close()));
  }

  return { directories, sourceStore, sources, readSourceText };
}
