import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Alert } from 'react-native';
import ContextMenu from 'react-native-context-menu-view';
import type { ConfirmationOptions, MenuAction, MenuProps, NativeUi } from '../../platform/native-ui.ts';

/** Android's overflow menus have no icons. */
const SF_SYMBOL_NAMES: Record<MenuAction['icon'], string> = {
  rename: 'pencil',
  unlink: 'minus.circle',
  share: 'square.and.arrow.up',
  save: 'square.and.arrow.down',
  forward: 'arrowshape.turn.up.right',
  open: 'arrow.up.forward.app',
  details: 'info.circle',
  select: 'checkmark.circle',
  copy: 'doc.on.doc',
  delete: 'trash',
};

export function createNativeUi(): NativeUi {
  return { createStackNavigator: createNativeStackNavigator, Menu, requestConfirmation };
}

function Menu({ accessibilityLabel, actions, children }: MenuProps): ReactElement {
  return (
    <ContextMenu
      dropdownMenuMode
      actions={actions.map(({ title, icon, isDestructive = false }) => ({
        title,
        systemIcon: SF_SYMBOL_NAMES[icon],
        destructive: isDestructive,
      }))}
      onPress={({ nativeEvent }) => actions[nativeEvent.index]?.onSelect()}
      accessible
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityActions={actions.map(({ title }) => ({ name: title, label: title }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ title }) => title === nativeEvent.actionName)?.onSelect()
      }
    >
      {children}
    </ContextMenu>
  );
}

function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel, isDestructive } = options;
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
