import { createTransfer } from '@crosslane/dev/scenarios/sample-data/transfers.ts';
import { DAY_MS } from '@crosslane/dev/scenarios/sample-data/units.ts';
import { buildTransferList } from './transfer-list.ts';

function listRowTypes(transfers) {
  return buildTransferList(transfers.map(createTransfer), 'all').map(({ type }) => type);
}

test.each([
  ['all', ['sent', 'received', 'failed', 'declined', 'canceled']],
  ['sending', ['sent', 'declined']],
  ['receiving', ['received', 'failed', 'canceled']],
  ['failed', ['failed', 'declined']],
])('the filter %s lists %j', (filter, expectedIds) => {
  const transfers = [
    createTransfer({ id: 'sent', direction: 'out' }),
    createTransfer({ id: 'received' }),
    createTransfer({ id: 'failed', state: 'failed' }),
    createTransfer({ id: 'declined', direction: 'out', state: 'declined' }),
    createTransfer({ id: 'canceled', state: 'canceled' }),
  ];

  const rows = buildTransferList(transfers, filter).filter(({ type }) => type === 'finished');

  expect(rows.map(({ key }) => key)).toEqual(expectedIds);
});

test('lists unfinished transfers above newer finished ones', () => {
  expect(listRowTypes([{}, { state: 'paused' }])).toEqual(['phase', 'ongoing', 'day', 'finished']);
});

test('keeps a batch together while one of its transfers is unfinished', () => {
  expect(
    listRowTypes([
      { batchId: 'a', state: 'failed' },
      { batchId: 'a', state: 'active' },
    ]),
  ).toEqual(['batch', 'ongoing', 'finished']);
});

test('keeps a finished batch together in the history', () => {
  expect(listRowTypes([{ batchId: 'a' }, { batchId: 'a' }])).toEqual(['day', 'finishedBatch', 'finished', 'finished']);
});

test('starts a section for each day', () => {
  const createdAt = Date.now();

  expect(listRowTypes([{ createdAt }, { createdAt }, { createdAt: createdAt - 2 * DAY_MS }])).toEqual([
    'day',
    'finished',
    'finished',
    'day',
    'finished',
  ]);
});
