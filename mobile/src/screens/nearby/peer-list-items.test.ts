import { IPAD, MACBOOK, PIXEL, WORKSHOP_LAPTOP } from '@crosslane/dev/scenarios/sample-data/devices.ts';
import { REINSTALLED_PIXEL } from '@crosslane/dev/scenarios/sample-data/pairing.ts';
import { createPeerListItems, getColumnCount } from './peer-list-items.ts';

test.each([
  [599, 1],
  [600, 2],
  [899, 2],
  [900, 3],
])('width %i has %i device columns', (width, expectedCount) => {
  expect(getColumnCount(width)).toBe(expectedCount);
});

test('fills each row with columnCount peers', () => {
  expect(createPeerListItems([PIXEL, MACBOOK, IPAD], 2)).toMatchObject([
    { onlineCount: 3 },
    { peers: [PIXEL, MACBOOK], isLast: false },
    { peers: [IPAD], isLast: true },
  ]);
});

test('lists offline peers in a section after the online ones', () => {
  expect(createPeerListItems([WORKSHOP_LAPTOP, PIXEL], 1)).toMatchObject([
    { type: 'onlineHeading' },
    { peers: [PIXEL] },
    { type: 'offlineHeading' },
    { peers: [WORKSHOP_LAPTOP] },
  ]);
});

test('lists a peer whose identity changed as online', () => {
  expect(createPeerListItems([REINSTALLED_PIXEL], 1)[0]).toMatchObject({ type: 'onlineHeading' });
});
