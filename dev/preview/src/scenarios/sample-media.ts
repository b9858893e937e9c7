import { Asset } from 'expo-asset';

const sampleMediaContext = require.context('../../../src/sample-media/files', false);

/** Returns the URL of a bundled sample file. Any other name resolves to empty content, which no viewer can decode. */
export function getSampleMediaUri(fileName: string): string {
  const key = `./${fileName}`;
  return sampleMediaContext.keys().includes(key) ? Asset.fromModule(sampleMediaContext<string>(key)).uri : 'data:,';
}
