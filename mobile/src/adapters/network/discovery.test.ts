import { EventEmitter } from 'node:events';
import { AppState, Platform } from 'react-native';
import Zeroconf from 'react-native-zeroconf';
import { createDiscoveryAdapter } from './discovery.ts';
import { listLanAddresses } from './network.ts';

jest.mock('react-native-zeroconf', () => jest.fn());
jest.mock('./network.ts', () => ({ listLanAddresses: jest.fn() }));

const RETRY_DELAY_MS = 2_000;
const RESPONDER_IDLE_TIMEOUT_MS = 5_000;
const ANNOUNCEMENT = { instanceName: 'phone', port: 47_810, txt: { version: '1' } };
const RECORD = { addresses: ['192.168.1.2'], port: 47_810, txt: { version: '1' } };

let zeroconf;

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  jest.mocked(listLanAddresses).mockResolvedValue(['192.168.1.5']);
  zeroconf = Object.assign(new EventEmitter(), {
    checkLocalNetworkAccess: jest.fn(async () => 'granted'),
    scan: jest.fn(),
    stop: jest.fn(),
    removeDeviceListeners: jest.fn(),
    publishService: jest.fn(async ({ name }) => ({ name })),
    unpublishService: jest.fn(),
  });
  jest.mocked(Zeroconf).mockReturnValue(zeroconf);
});

async function startDiscovery({ adapter = createDiscoveryAdapter(), announcement = ANNOUNCEMENT } = {}) {
  const options = { announcement, onRecord: jest.fn(), onPermissionChange: jest.fn() };
  await adapter.startDiscovery(options);
  await jest.advanceTimersByTimeAsync(0);
  return { adapter, ...options };
}

async function restartDiscovery(adapter, lanAddresses) {
  jest.mocked(listLanAddresses).mockResolvedValue(lanAddresses);
  await adapter.stopDiscovery();
  await startDiscovery({ adapter });
}

test('announces the service', async () => {
  await startDiscovery();

  expect(zeroconf.publishService).toHaveBeenCalledWith(
    expect.objectContaining({ type: 'crosslane', protocol: 'tcp', name: 'phone', port: 47_810, txt: { version: '1' } }),
  );
});

test('browses without announcing when there is no announcement', async () => {
  await startDiscovery({ announcement: null });

  expect(zeroconf.scan).toHaveBeenCalled();
  expect(zeroconf.publishService).not.toHaveBeenCalled();
});

test('reports a resolved record', async () => {
  const { onRecord } = await startDiscovery();

  zeroconf.emit('resolved', { name: 'laptop', ...RECORD });

  expect(onRecord).toHaveBeenCalledWith(RECORD);
});

test.each([{ addresses: [] }, { addresses: undefined }, { port: 0 }, { txt: {} }, { txt: undefined }])(
  'ignores a record with %p',
  async (invalidFields) => {
    const { onRecord } = await startDiscovery();

    zeroconf.emit('resolved', { ...RECORD, ...invalidFields });

    expect(onRecord).not.toHaveBeenCalled();
  },
);

test('reports a permission that is revoked during a scan', async () => {
  const { onPermissionChange } = await startDiscovery();

  zeroconf.checkLocalNetworkAccess.mockResolvedValue('denied');
  zeroconf.emit('error', { code: -65570 });
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(onPermissionChange).toHaveBeenLastCalledWith(true);
});

test('reports no denial while the permission prompt is open', async () => {
  AppState.currentState = 'inactive';
  zeroconf.checkLocalNetworkAccess.mockResolvedValue('denied');

  const { onPermissionChange } = await startDiscovery();

  expect(onPermissionChange).not.toHaveBeenCalled();
});

test('starts browsing once a denied permission is granted', async () => {
  zeroconf.checkLocalNetworkAccess.mockResolvedValueOnce('denied');
  const { onPermissionChange } = await startDiscovery();

  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(onPermissionChange.mock.calls).toEqual([[true], [false]]);
  expect(zeroconf.scan).toHaveBeenCalledTimes(1);
});

test('prompts for the permission only at the first start', async () => {
  const { adapter } = await startDiscovery();

  await adapter.stopDiscovery();
  await startDiscovery({ adapter });

  expect(zeroconf.checkLocalNetworkAccess.mock.calls).toMatchObject([[{ request: true }], [{ request: false }]]);
});

test('browses again after a browse error, without announcing twice', async () => {
  await startDiscovery();

  zeroconf.emit('error', { code: -72000 });
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(zeroconf.scan).toHaveBeenCalledTimes(2);
  expect(zeroconf.publishService).toHaveBeenCalledTimes(1);
});

test('keeps the scan when one service fails to resolve', async () => {
  await startDiscovery();

  zeroconf.emit('error', { code: 'TIMEOUT', serviceName: 'laptop' });
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(zeroconf.scan).toHaveBeenCalledTimes(1);
});

test('retries a failed announcement', async () => {
  zeroconf.publishService.mockRejectedValueOnce(new Error('no network'));
  await startDiscovery();

  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(zeroconf.publishService).toHaveBeenCalledTimes(2);
});

test('withdraws the name that the OS chose after a name conflict', async () => {
  zeroconf.publishService.mockResolvedValue({ name: 'phone (2)' });
  const { adapter } = await startDiscovery();

  await adapter.stopDiscovery();

  expect(zeroconf.unpublishService).toHaveBeenCalledWith('phone (2)', 'DNSSD');
});

test('withdraws an announcement that completes after the stop', async () => {
  const publication = Promise.withResolvers();
  zeroconf.publishService.mockReturnValue(publication.promise);
  const { adapter } = await startDiscovery();

  await adapter.stopDiscovery();
  publication.resolve({ name: 'phone' });
  await jest.advanceTimersByTimeAsync(0);

  expect(zeroconf.unpublishService).toHaveBeenCalledTimes(1);
});

test('does not browse when it is stopped during the permission check', async () => {
  const access = Promise.withResolvers();
  zeroconf.checkLocalNetworkAccess.mockReturnValue(access.promise);
  const { adapter } = await startDiscovery();

  await adapter.stopDiscovery();
  access.resolve('granted');
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(zeroconf.scan).not.toHaveBeenCalled();
});

test('browses again at once when the IPv4 addresses are unchanged', async () => {
  const { adapter } = await startDiscovery();

  await restartDiscovery(adapter, ['192.168.1.5', '2001:db8::5']);

  expect(zeroconf.scan).toHaveBeenCalledTimes(2);
});

if (Platform.OS === 'android') {
  test('browses a new network only after the previous responder has exited', async () => {
    const { adapter } = await startDiscovery();

    await restartDiscovery(adapter, ['10.0.0.5']);

    await jest.advanceTimersByTimeAsync(RESPONDER_IDLE_TIMEOUT_MS);
    expect(zeroconf.scan).toHaveBeenCalledTimes(1);
    await jest.runAllTimersAsync();
    expect(zeroconf.scan).toHaveBeenCalledTimes(2);
  });

  test('leaves the previous responder idle during a second restart on the new network', async () => {
    const { adapter } = await startDiscovery();
    await restartDiscovery(adapter, ['10.0.0.5']);

    await restartDiscovery(adapter, ['10.0.0.5']);

    expect(zeroconf.scan).toHaveBeenCalledTimes(1);
  });

  test('cancels a pending announcement when it is stopped', async () => {
    zeroconf.publishService.mockReturnValue(Promise.withResolvers().promise);
    const { adapter } = await startDiscovery();

    await adapter.stopDiscovery();

    expect(zeroconf.unpublishService).toHaveBeenCalledWith('phone', 'DNSSD');
  });
} else {
  test('browses a new network at once', async () => {
    const { adapter } = await startDiscovery();

    await restartDiscovery(adapter, ['10.0.0.5']);

    expect(zeroconf.scan).toHaveBeenCalledTimes(2);
  });
}
