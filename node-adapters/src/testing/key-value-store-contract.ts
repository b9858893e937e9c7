import type { KeyValueStore } from '@crosslane/core';
import type { SubjectFactory, TestApi } from './test-api.ts';

export function testKeyValueStoreContract({ test, expect }: TestApi, createStore: SubjectFactory<KeyValueStore>): void {
  test('returns null for a missing key', async () => {
    const store = await createStore();

    expect(await store.getItem('missing')).toBe(null);
  });

  for (const value of ['', ' 사진 📷\r\n']) {
    test(`returns the value ${JSON.stringify(value)} unchanged`, async () => {
      const store = await createStore();

      await store.setItem('device.name_1-a', value);

      expect(await store.getItem('device.name_1-a')).toBe(value);
    });
  }

  test('replaces the value of a key', async () => {
    const store = await createStore();
    await store.setItem('key', 'a long first value');

    await store.setItem('key', 'second');

    expect(await store.getItem('key')).toBe('second');
  });

  test('removes only the given key', async () => {
    const store = await createStore();
    await store.setItem('removed', '1');
    await store.setItem('kept', '2');

    await store.removeItem('removed');

    expect([await store.getItem('removed'), await store.getItem('kept')]).toEqual([null, '2']);
  });

  test('removing a missing key succeeds', async () => {
    const store = await createStore();

    await store.removeItem('missing');

    expect(await store.getItem('missing')).toBe(null);
  });
}
