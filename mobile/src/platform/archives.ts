import type { ArchiveReader } from '@crosslane/core/archive';
import type { ComponentType } from 'react';

export interface ArchiveAdapters {
  reader: ArchiveReader;
  /** The invisible view in which the 7-Zip page runs. It must be mounted while `reader` is in use. */
  PageHostView: ComponentType;
}
