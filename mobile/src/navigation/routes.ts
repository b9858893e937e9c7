import type { PairingInfo } from '@crosslane/core';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  NearbyTab: undefined;
  TransfersTab: undefined;
  InboxTab: undefined;
  SettingsTab: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  Device: { peerId: string };
  Repair: { peerId: string };
  DiscoveryHelp: undefined;
  Hotspot: undefined;
  MyQr: undefined;
  /** With `repairPeerId`, only that peer's code is accepted. */
  Scan: { repairPeerId: string } | undefined;
  ConfirmPairing: { pairingInfo: PairingInfo };

  Picker: { peerIds: string[]; initialSource?: 'photos' | 'files' | 'directory' };
  ComposeText: { peerIds: string[] };
  ChooseDevices: undefined;
  IncomingPrompt: undefined;
  TransferDetail: { transferId: string };
  InboxDirectory: { groupId: string; directoryPath: string };
  MediaViewer: { entryId: string };
  ArchiveViewer: { entryId: string };

  DownloadSettings: undefined;
  VisibilitySettings: undefined;
  Fingerprint: undefined;
  About: undefined;
  Privacy: undefined;
  Licenses: undefined;
  License: { name: string };
  SignIn: undefined;
  MyDevices: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;
type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

/** Returns the screen's navigation object, typed for the root stack, which handles the actions of nested screens. */
export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
