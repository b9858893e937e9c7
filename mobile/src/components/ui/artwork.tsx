import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import appIcon from '../../../assets/artwork/app-icon.svg';
import inbox from '../../../assets/artwork/empty-inbox.svg';
import transfers from '../../../assets/artwork/empty-transfers.svg';
import hotspot from '../../../assets/artwork/hotspot.svg';

const ARTWORK_SOURCES = { hotspot, inbox, transfers };
const ARTWORK_SIZE = { width: 270, height: 180 };
const APP_ICON_RADIUS_RATIO = 0.225;

export type ArtworkName = keyof typeof ARTWORK_SOURCES;

export function Artwork({ name }: { name: ArtworkName }): ReactElement {
  return <Image source={ARTWORK_SOURCES[name]} accessibilityLabel="" contentFit="contain" style={ARTWORK_SIZE} />;
}

export function AppIcon({ size }: { size: number }): ReactElement {
  return (
    <Image
      source={appIcon}
      accessibilityLabel=""
      style={{ width: size, height: size, borderRadius: size * APP_ICON_RADIUS_RATIO }}
    />
  );
}
