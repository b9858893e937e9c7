import {
  SAMPLE_EMAIL,
  SAMPLE_SIGN_IN_CODE,
  SIGNED_IN_ACCOUNT,
  SIGNED_OUT_ACCOUNT,
} from '@crosslane/dev/scenarios/sample-data/account.ts';
import { LOCAL_DEVICE } from '@crosslane/dev/scenarios/sample-data/devices.ts';
import { act, screen } from '@testing-library/react-native';
import { findText, findTextInput } from '../../testing/queries.ts';
import { renderApp } from '../../testing/render-app.tsx';
import { pressControl, typeText } from '../../testing/run-steps.ts';

async function openRemote(account) {
  const fakes = await renderApp({ engine: () => ({ account }) });
  await pressControl('Remote');
  return fakes;
}

async function requestCode(email) {
  await typeText('E-mail address', email);
  await pressControl('Send code');
}

test('Acceptance check 10, Remote gate: the remote option opens Sign-in while signed out', async () => {
  await openRemote(SIGNED_OUT_ACCOUNT);

  expect(await findTextInput('E-mail address')).toBeOnTheScreen();
});

test('requests the code for the trimmed, lowercase address', async () => {
  const { engine } = await openRemote(SIGNED_OUT_ACCOUNT);
  const sendRequest = jest.spyOn(engine.account, 'requestCode');

  await requestCode(' Studio@Example.COM ');

  expect(sendRequest).toHaveBeenCalledWith('studio@example.com');
});

test.each(['482719', ' 482 719 ', '482-719', '４８２７１９'])('opens My Devices after the code %j', async (code) => {
  await openRemote(SIGNED_OUT_ACCOUNT);
  await requestCode(SAMPLE_EMAIL);

  await typeText('Sign-in code', code);

  expect(await findText('Workshop laptop')).toBeOnTheScreen();
});

test('accepts the right code when it is pasted after a wrong one', async () => {
  await openRemote(SIGNED_OUT_ACCOUNT);
  await requestCode(SAMPLE_EMAIL);
  await typeText('Sign-in code', '000000');
  await findText('wrong or has expired');

  await typeText('Sign-in code', `000000${SAMPLE_SIGN_IN_CODE}`);

  expect(await findText('Workshop laptop')).toBeOnTheScreen();
});

test('keeps the address when the user returns to change it', async () => {
  await openRemote(SIGNED_OUT_ACCOUNT);
  await requestCode(SAMPLE_EMAIL);

  await pressControl('Change e-mail');

  expect(await findTextInput('E-mail address')).toHaveDisplayValue(SAMPLE_EMAIL);
});

test('replaces My Devices with Sign-in after a 401', async () => {
  const { engine } = await openRemote(SIGNED_IN_ACCOUNT);

  await act(() => engine.updateAccount({ ...SIGNED_OUT_ACCOUNT, isSessionExpired: true }));

  expect(await findText('You were signed out')).toBeOnTheScreen();
  expect(screen.queryByText('My Devices', { includeHiddenElements: true })).toBeNull();
});

test.each([
  ['Sign out', 'Sign out'],
  ['Delete account', 'Delete'],
])('closes My Devices after a confirmed %s', async (action, confirmLabel) => {
  await openRemote(SIGNED_IN_ACCOUNT);

  await pressControl(action);
  await pressControl(confirmLabel);

  expect(await findText('No devices found')).toBeOnTheScreen();
});

test('removes a device after a confirmed Unlink', async () => {
  await openRemote(SIGNED_IN_ACCOUNT);
  await pressControl('Actions for Workshop laptop');
  await pressControl('Unlink');

  await pressControl('Unlink');

  await findText('Office PC');
  expect(screen.queryByText('Workshop laptop')).toBeNull();
});

test('applies a rename of this device to its local name too', async () => {
  const { engine } = await openRemote(SIGNED_IN_ACCOUNT);
  await pressControl(`Actions for ${LOCAL_DEVICE.name}`);
  await pressControl('Rename');

  await typeText('Device name', 'Travel phone');
  await pressControl('Save');

  expect(engine.settings.getSettings().deviceName).toBe('Travel phone');
});
