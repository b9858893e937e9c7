import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { testSourceContract } from '../testing/index.ts';
import { createTemporaryDirectory } from '../testing/temporary-directory.ts';
import { createSourceAdapter } from './sources.ts';

testSourceContract({ test, expect }, () => {
  const directory = createTemporaryDirectory();
  return {
    sources: createSourceAdapter(),
    writeOriginal(name, text) {
      writeFileSync(join(directory, name), text);
      return join(directory, name);
    },
  };
});

test('rejects a FIFO instead of waiting for a writer', async () => {
  const fifoPath = join(createTemporaryDirectory(), 'fifo');
  execFileSync('mkfifo', [fifoPath]);

  await expect(createSourceAdapter().openSource(fifoPath)).rejects.toThrow('is not a regular file');
});
