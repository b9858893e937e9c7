import { EngineError, type EngineErrorCode } from '@crosslane/core';
import { neverSettle } from '../never-settle.ts';
import { SAMPLE_EMAIL, SAMPLE_LINKED_DEVICES, SIGNED_IN_ACCOUNT } from '../sample-data/account.ts';
import type { Scenario, ScenarioStep } from '../scenario.ts';

const OPEN_REMOTE: ScenarioStep = { press: 'Remote' };
const REQUEST_CODE: ScenarioStep[] = [
  OPEN_REMOTE,
  { type: SAMPLE_EMAIL, into: 'E-mail address' },
  { press: 'Send code' },
];
const ENTER_WRONG_CODE: ScenarioStep[] = [...REQUEST_CODE, { type: '135790', into: 'Sign-in code' }];
const OPEN_DEVICE_MENU: ScenarioStep[] = [OPEN_REMOTE, { press: 'Actions for Workshop laptop' }];

const SIGNED_IN = { account: SIGNED_IN_ACCOUNT };
const DEVICES_NOT_LOADED = { account: { ...SIGNED_IN_ACCOUNT, devices: null } };

function rejectMethod(method: 'requestCode' | 'refreshDevices', code: EngineErrorCode): Scenario['prepare'] {
  return ({ engine }) => {
    engine.account[method] = () => Promise.reject(new EngineError(code, `${method} is set to fail`));
  };
}

export const accountScenarios: Scenario[] = [
  { screen: 'sign-in', state: 'address', steps: [OPEN_REMOTE], expectedText: 'Use the same e-mail' },
  {
    screen: 'sign-in',
    state: 'invalid-address',
    steps: [OPEN_REMOTE, { type: 'studio@', into: 'E-mail address' }, { press: 'Send code' }],
    expectedText: 'Enter an e-mail address like',
  },
  {
    screen: 'sign-in',
    state: 'code',
    isMain: true,
    steps: [...REQUEST_CODE, { type: '4827', into: 'Sign-in code' }],
    expectedText: 'Resend code in',
  },
  { screen: 'sign-in', state: 'wrong-code', steps: ENTER_WRONG_CODE, expectedText: 'wrong or has expired' },
  {
    screen: 'sign-in',
    state: 'resend',
    steps: [...ENTER_WRONG_CODE, { press: 'Resend code' }],
    expectedText: 'We sent a new code',
  },
  {
    screen: 'sign-in',
    state: 'rate-limited',
    prepare: rejectMethod('requestCode', 'rate_limited'),
    steps: REQUEST_CODE,
    expectedText: 'Too many attempts',
  },
  {
    screen: 'sign-in',
    state: 'server-unreachable',
    prepare: rejectMethod('requestCode', 'server_unreachable'),
    steps: REQUEST_CODE,
    expectedText: 'Local transfers still work',
  },
  {
    screen: 'sign-in',
    state: 'no-server',
    engine: () => ({ account: { serverUrl: null } }),
    steps: [OPEN_REMOTE],
    expectedText: 'No server is set',
  },
  {
    screen: 'sign-in',
    state: 'session-expired',
    engine: () => ({ account: { isSessionExpired: true } }),
    steps: [],
    expectedText: 'You were signed out',
  },
  {
    screen: 'my-devices',
    state: 'loading',
    engine: () => DEVICES_NOT_LOADED,
    prepare({ engine }) {
      engine.account.refreshDevices = neverSettle;
    },
    steps: [OPEN_REMOTE],
    expectedText: 'Loading your devices',
  },
  {
    screen: 'my-devices',
    state: 'list',
    isMain: true,
    engine: () => SIGNED_IN,
    steps: [OPEN_REMOTE],
    expectedText: 'Workshop laptop',
  },
  {
    screen: 'my-devices',
    state: 'only-this-device',
    engine: () => ({ account: { ...SIGNED_IN_ACCOUNT, devices: SAMPLE_LINKED_DEVICES.slice(0, 1) } }),
    steps: [OPEN_REMOTE],
    expectedText: 'Link your other devices',
  },
  {
    screen: 'my-devices',
    state: 'rename',
    engine: () => SIGNED_IN,
    steps: [...OPEN_DEVICE_MENU, { press: 'Rename' }],
    expectedText: 'Rename device',
  },
  {
    screen: 'my-devices',
    state: 'unlink-confirmation',
    engine: () => SIGNED_IN,
    steps: [...OPEN_DEVICE_MENU, { press: 'Unlink' }],
    expectedText: 'Unlink Workshop laptop?',
  },
  {
    screen: 'my-devices',
    state: 'delete-account',
    engine: () => SIGNED_IN,
    steps: [OPEN_REMOTE, { press: 'Delete account' }],
    expectedText: 'Delete your account?',
  },
  {
    screen: 'my-devices',
    state: 'error',
    engine: () => DEVICES_NOT_LOADED,
    prepare: rejectMethod('refreshDevices', 'server_unreachable'),
    steps: [OPEN_REMOTE],
    expectedText: 'Couldn’t load your devices',
  },
  {
    screen: 'my-devices',
    state: 'refresh-error',
    engine: () => SIGNED_IN,
    prepare: rejectMethod('refreshDevices', 'server_error'),
    steps: [OPEN_REMOTE],
    expectedText: 'This list may be out of date',
  },
];
