import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MyDevicesScreen } from '../screens/account/my-devices-screen.tsx';
import { SignInScreen } from '../screens/account/sign-in-screen.tsx';
import { ArchiveViewerScreen } from '../screens/archive-viewer/archive-viewer-screen.tsx';
import { DeviceScreen } from '../screens/device/device-screen.tsx';
import { RepairScreen } from '../screens/device/repair-screen.tsx';
import { InboxDirectoryScreen } from '../screens/inbox/inbox-directory-screen.tsx';
import { IncomingPromptScreen } from '../screens/incoming/incoming-prompt-screen.tsx';
import { usePromptSheetOptions } from '../screens/incoming/use-prompt-sheet-options.ts';
import { MediaViewerScreen } from '../screens/media-viewer/media-viewer-screen.tsx';
import { DiscoveryHelpScreen } from '../screens/nearby/discovery-help-screen.tsx';
import { HotspotScreen } from '../screens/nearby/hotspot-screen.tsx';
import { ConfirmPairingScreen } from '../screens/pairing/confirm-pairing-screen.tsx';
import { MyQrScreen } from '../screens/pairing/my-qr-screen.tsx';
import { ScanScreen } from '../screens/pairing/scan-screen.tsx';
import { PickerScreen } from '../screens/picker/picker-screen.tsx';
import { AboutScreen } from '../screens/settings/about-screen.tsx';
import { DownloadSettingsScreen } from '../screens/settings/download-settings-screen.tsx';
import { FingerprintScreen } from '../screens/settings/fingerprint-screen.tsx';
import { LicenseScreen, LicensesScreen } from '../screens/settings/license-screens.tsx';
import { PrivacyScreen } from '../screens/settings/privacy-screen.tsx';
import { VisibilitySettingsScreen } from '../screens/settings/visibility-settings-screen.tsx';
import { ChooseDevicesScreen } from '../screens/share/choose-devices-screen.tsx';
import { ComposeTextScreen } from '../screens/text/compose-text-screen.tsx';
import { TransferDetailScreen } from '../screens/transfer-detail/transfer-detail-screen.tsx';
import { WelcomeScreen } from '../screens/welcome/welcome-screen.tsx';
import { useAccountState, useSetting } from '../stores/hooks.ts';
import { useTheme } from '../theme/index.ts';
import type { RootStackParamList } from './routes.ts';
import { getLargeTitleOptions, getSheetOptions, getStackOptions } from './screen-options.tsx';
import { TabNavigator } from './tab-navigator.tsx';
import { useEditorOptions } from './use-editor-options.ts';
import { useFittedSheetOptions } from './use-fitted-sheet-options.ts';
import { useStackNavigator } from './use-stack-navigator.ts';

const TALL_SHEET_HEIGHT = 650;

export function RootNavigator({ appVersion }: { appVersion: string }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const Stack = useStackNavigator<RootStackParamList>();
  const hasCompletedOnboarding = useSetting('hasCompletedOnboarding');
  const isSignedIn = useAccountState().account !== null;
  const editorOptions = useEditorOptions();
  const promptSheetOptions = usePromptSheetOptions();
  const tallSheetOptions = useFittedSheetOptions(TALL_SHEET_HEIGHT);

  if (!hasCompletedOnboarding) {
    return (
      <Stack.Navigator screenOptions={getStackOptions(theme)}>
        <Stack.Screen
          name="Welcome"
          component={WelcomeScreen}
          options={{ title: t('common.appName'), headerShown: false }}
        />
      </Stack.Navigator>
    );
  }
  return (
    <Stack.Navigator screenOptions={getStackOptions(theme)}>
      <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />

      <Stack.Screen name="Device" component={DeviceScreen} options={tallSheetOptions} />
      <Stack.Screen name="Repair" component={RepairScreen} options={tallSheetOptions} />
      <Stack.Screen name="DiscoveryHelp" component={DiscoveryHelpScreen} options={tallSheetOptions} />
      <Stack.Screen name="Hotspot" component={HotspotScreen} options={tallSheetOptions} />
      <Stack.Screen name="MyQr" component={MyQrScreen} options={tallSheetOptions} />
      <Stack.Screen name="Scan" component={ScanScreen} options={tallSheetOptions} />
      <Stack.Screen name="ConfirmPairing" component={ConfirmPairingScreen} options={tallSheetOptions} />

      <Stack.Screen name="Picker" component={PickerScreen} options={getSheetOptions(theme, [1])} />
      <Stack.Screen
        name="ComposeText"
        component={ComposeTextScreen}
        options={{ ...editorOptions, title: t('send.text.label') }}
      />
      <Stack.Screen name="ChooseDevices" component={ChooseDevicesScreen} options={getSheetOptions(theme, [0.88])} />
      <Stack.Screen name="IncomingPrompt" component={IncomingPromptScreen} options={promptSheetOptions} />
      <Stack.Screen name="TransferDetail" component={TransferDetailScreen} />
      <Stack.Screen name="InboxDirectory" component={InboxDirectoryScreen} />
      {/* The back swipe would compete with paging. The viewer closes with a downward swipe instead. */}
      <Stack.Screen
        name="MediaViewer"
        component={MediaViewerScreen}
        options={{ title: t('media.viewerTitle'), headerShown: false, animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen name="ArchiveViewer" component={ArchiveViewerScreen} />

      <Stack.Screen
        name="DownloadSettings"
        component={DownloadSettingsScreen}
        options={{ title: t('settings.download.title') }}
      />
      <Stack.Screen
        name="VisibilitySettings"
        component={VisibilitySettingsScreen}
        options={{ title: t('settings.visibility.title') }}
      />
      <Stack.Screen name="Fingerprint" component={FingerprintScreen} options={{ title: t('device.fingerprint') }} />
      <Stack.Screen name="About" options={{ title: t('about.title') }}>
        {() => <AboutScreen appVersion={appVersion} />}
      </Stack.Screen>
      <Stack.Screen name="Privacy" component={PrivacyScreen} options={{ title: t('about.privacy.title') }} />
      <Stack.Screen name="Licenses" component={LicensesScreen} options={{ title: t('about.licenses') }} />
      <Stack.Screen name="License" component={LicenseScreen} options={{ title: t('about.license') }} />

      <Stack.Screen name="SignIn" component={SignInScreen} />
      {/* Signing out removes the route, which closes the screen. */}
      {isSignedIn && (
        <Stack.Screen
          name="MyDevices"
          component={MyDevicesScreen}
          options={getLargeTitleOptions(theme, t('account.devices.title'))}
        />
      )}
    </Stack.Navigator>
  );
}
