import type { MenuAction, MenuProps } from '@crosslane/mobile/src/platform/native-ui.ts';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useId, useState, type ReactElement } from 'react';
import './popups.css';

const ICON_NAMES: Record<MenuAction['icon'], keyof typeof Ionicons.glyphMap> = {
  rename: 'pencil-outline',
  unlink: 'unlink-outline',
  share: 'share-outline',
  save: 'download-outline',
  forward: 'arrow-redo-outline',
  open: 'open-outline',
  details: 'information-circle-outline',
  select: 'checkmark-circle-outline',
  copy: 'copy-outline',
  delete: 'trash-outline',
};

export function Menu({ accessibilityLabel, actions, children }: MenuProps): ReactElement {
  const menuId = useId();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <div style={{ display: 'contents' }} onClick={(event) => event.stopPropagation()}>
      <button className="menu-button" aria-label={accessibilityLabel} aria-haspopup="menu" popoverTarget={menuId}>
        {children}
      </button>
      <div
        id={menuId}
        className="menu"
        role="menu"
        popover="auto"
        onBeforeToggle={(event) => setIsOpen(event.newState === 'open')}
      >
        {isOpen &&
          actions.map(({ title, icon, isDestructive, onSelect }) => (
            <button
              key={title}
              className="menu-item"
              role="menuitem"
              aria-label={title}
              data-destructive={isDestructive}
              popoverTarget={menuId}
              onClick={() => onSelect()}
            >
              <Ionicons name={ICON_NAMES[icon]} size={20} color="currentColor" />
              {title}
            </button>
          ))}
      </div>
    </div>
  );
}
