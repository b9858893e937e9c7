import { expect, test } from 'vitest';
import { Budget } from './budget.ts';

test('a small request does not overtake a waiting large one', async () => {
  const budget = new Budget(10);
  const order: number[] = [];
  await budget.acquire(5);

  const requests = [8, 1].map((amount) => budget.acquire(amount).then(() => order.push(amount)));
  budget.release(5);
  await Promise.all(requests);

  expect(order).toEqual([8, 1]);
});

test('an overdraft can exceed the capacity', async () => {
  await expect(new Budget(10).acquire(100, 1)).resolves.toBeUndefined();
});

test('aborting rejects a waiting request', async () => {
  const budget = new Budget(0);
  const request = budget.acquire(1);

  budget.abort(new Error('closed'));

  await expect(request).rejects.toThrow('closed');
});
