import { expect, test } from 'vitest';
import { LanPresence } from './lan-presence.ts';

const device = { id: 'phone', name: 'Phone', platform: 'ios', formFactor: 'phone', fingerprint: 'aa' } as const;
const endpoint = { host: '192.0.2.1', port: 1 };

function createPresenceWithOnlineDevice() {
  const presence = new LanPresence((deviceId) => deviceId === 'pinned');
  presence.addHint({ id: 'pinned', fingerprint: 'cc', endpoints: [endpoint] });
  presence.markOnline(device, endpoint, 1_000);
  return presence;
}

test.each([
  [999, device],
  [1_000, null],
])('with the deadline %d, a device seen at 1000 is %j', (deadline, expected) => {
  const presence = createPresenceWithOnlineDevice();

  presence.expireDevices(deadline);

  expect(presence.getCandidate(device.id)?.device).toEqual(expected);
});

test('hints do not displace the endpoint of an online device', () => {
  const presence = createPresenceWithOnlineDevice();

  presence.addHint({
    ...device,
    endpoints: Array.from({ length: 100 }, (_, index) => ({ host: '192.0.2.2', port: index })),
  });

  expect(presence.getCandidate(device.id)?.endpoints[0]).toEqual(endpoint);
});

test('a flood of records evicts no pinned or online device', () => {
  const presence = createPresenceWithOnlineDevice();

  for (let index = 0; index < 1_000; index++)
    presence.addHint({ id: `${index}`, fingerprint: 'bb', endpoints: [endpoint] });

  expect(presence.listCandidates()).toHaveLength(256);
  expect(presence.listCandidates().slice(0, 2)).toMatchObject([{ id: 'pinned' }, { id: device.id }]);
});

test('a departed device is forgotten unless it is pinned', () => {
  const presence = createPresenceWithOnlineDevice();

  presence.deleteDepartedCandidates(Infinity);

  expect(presence.listCandidates()).toMatchObject([{ id: 'pinned' }]);
});
