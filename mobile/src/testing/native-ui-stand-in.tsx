import type { ComponentType, ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';
import { create } from 'zustand';
import type { MenuProps, NativeUi } from '../platform/native-ui.ts';
import { createStackNavigator } from './stack-stand-in.tsx';

/** A menu or a confirmation dialog. */
interface Popup {
  texts: string[];
  actions: { title: string; onSelect: () => void }[];
}

/** Returns the adapter, and the component that renders its open popup. Mount that as a sibling of `App`. */
export function createNativeUiStandIn(): { nativeUi: NativeUi; PopupHost: ComponentType } {
  const usePopupStore = create<{ popup: Popup | null }>(() => ({ popup: null }));

  function setPopup(popup: Popup | null): void {
    usePopupStore.setState({ popup });
  }

  function Menu({ accessibilityLabel, actions, children }: MenuProps): ReactElement {
    return (
      <Pressable role="button" aria-label={accessibilityLabel} onPress={() => setPopup({ texts: [], actions })}>
        {children}
      </Pressable>
    );
  }

  function PopupHost(): ReactElement | null {
    const { popup } = usePopupStore();
    if (popup === null) return null;
    return (
      <View aria-modal>
        {popup.texts.map((text) => (
          <Text key={text}>{text}</Text>
        ))}
        {popup.actions.map(({ title, onSelect }) => (
          <Pressable
            key={title}
            role="button"
            onPress={() => {
              setPopup(null);
              onSelect();
            }}
          >
            <Text>{title}</Text>
          </Pressable>
        ))}
      </View>
    );
  }

  const requestConfirmation: NativeUi['requestConfirmation'] = ({ title, message, cancelLabel, confirmLabel }) =>
    new Promise((resolve) => {
      setPopup({
        texts: [title, message],
        actions: [
          { title: cancelLabel, onSelect: () => resolve(false) },
          { title: confirmLabel, onSelect: () => resolve(true) },
        ],
      });
    });

  return { nativeUi: { createStackNavigator, Menu, requestConfirmation }, PopupHost };
}
