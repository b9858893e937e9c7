import { join } from 'node:path';
import { expect, test } from 'vitest';
import { acquireFileLock } from './file-lock.ts';
import { createTemporaryDirectory } from './testing/temporary-directory.ts';

test.each([
  { heldMode: 'shared', requestedMode: 'shared', isGranted: true },
  { heldMode: 'shared', requestedMode: 'exclusive', isGranted: false },
  { heldMode: 'exclusive', requestedMode: 'shared', isGranted: false },
  { heldMode: 'exclusive', requestedMode: 'exclusive', isGranted: false },
] as const)('$requestedMode beside $heldMode is granted: $isGranted', ({ heldMode, requestedMode, isGranted }) => {
  const lockPath = join(createTemporaryDirectory(), 'test.lock');
  const releaseHeldLock = acquireFileLock(lockPath, heldMode)!;

  const releaseRequestedLock = acquireFileLock(lockPath, requestedMode);
  releaseRequestedLock?.();
  releaseHeldLock();

  expect(releaseRequestedLock !== null).toBe(isGranted);
});

test('a released lock can be acquired again', () => {
  const lockPath = join(createTemporaryDirectory(), 'test.lock');
  acquireFileLock(lockPath, 'exclusive')!();

  const releaseLock = acquireFileLock(lockPath, 'exclusive');
  releaseLock?.();

  expect(releaseLock).not.toBeNull();
});
