import type { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface MenuAction {
  title: string;
  icon: 'rename' | 'unlink' | 'share' | 'save' | 'forward' | 'open' | 'details' | 'select' | 'copy' | 'delete';
  isDestructive?: boolean;
  onSelect: () => void;
}

export interface MenuProps {
  accessibilityLabel: string;
  actions: MenuAction[];
  /** The non-interactive content of the button that opens the menu on a tap. */
  children: ReactElement;
}

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

/** Controls that the OS draws. */
export interface NativeUi {
  /** Provides headers, large titles and form sheets. */
  createStackNavigator: typeof createNativeStackNavigator;
  Menu: ComponentType<MenuProps>;
  /** Shows a system dialog. Resolves with false when it is canceled or dismissed. */
  requestConfirmation(options: ConfirmationOptions): Promise<boolean>;
}

export interface ScannerViewProps {
  style?: StyleProp<ViewStyle>;
  /** Called repeatedly while a QR code is in view. */
  onScan: (text: string) => void;
}

export interface QrScanner {
  /** Prompts when the OS still allows it. Resolves with false when access is denied. */
  requestCameraAccess(): Promise<boolean>;
  ScannerView: ComponentType<ScannerViewProps>;
}
