import { addAbortListener } from 'node:events';
import type { Engine, EngineEvents } from '@crosslane/core';

/**
 * Calls `getValue` now and after each `eventName`, and resolves with its first defined result. Resolves with
 * undefined when `signal` aborts first.
 */
export async function waitForValue<Value>(
  engine: Engine,
  eventName: keyof EngineEvents,
  signal: AbortSignal,
  getValue: () => Value | undefined,
): Promise<Value | undefined> {
  const { promise, resolve } = Promise.withResolvers<Value | undefined>();
  function checkValue(): void {
    const value = getValue();
    if (value !== undefined) resolve(value);
  }
  const unsubscribe = engine.subscribe(eventName, checkValue);
  const abortListener = addAbortListener(signal, () => resolve(undefined));
  checkValue();
  return promise.finally(() => {
    unsubscribe();
    abortListener[Symbol.dispose]();
  });
}
