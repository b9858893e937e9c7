import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { createLinks } from './links.ts';

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(),
  openSettings: jest.fn(),
  sendIntent: jest.fn(),
}));

async function collectLaunchUrls(links, launchUrl) {
  const initialUrl = Promise.resolve(launchUrl);
  jest.mocked(Linking.getInitialURL).mockReturnValue(initialUrl);
  const urls = [];
  links.subscribeToUrls((url) => urls.push(url));
  await initialUrl;
  return urls;
}

test('delivers the launch URL only to the first subscription', async () => {
  const links = createLinks(jest.fn());

  expect(await collectLaunchUrls(links, 'crosslane://pair?id=1')).toEqual(['crosslane://pair?id=1']);
  expect(await collectLaunchUrls(links, 'crosslane://pair?id=1')).toEqual([]);
});

test.each([null, 'crosslane://expo-sharing', 'file:///a.txt'])('ignores the launch URL %s', async (launchUrl) => {
  expect(await collectLaunchUrls(createLinks(jest.fn()), launchUrl)).toEqual([]);
});

if (Platform.OS === 'android') {
  test('opens the network settings when the hotspot page is not exported', async () => {
    jest.mocked(Linking.sendIntent).mockRejectedValueOnce(new Error('no activity'));

    await createLinks(jest.fn()).openSettings('hotspot');

    expect(Linking.sendIntent).toHaveBeenLastCalledWith('android.settings.WIRELESS_SETTINGS');
  });
}
