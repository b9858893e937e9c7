import { archiveStrings } from './archive.ts';
import { commonStrings } from './common.ts';
import { deviceStrings } from './device.ts';
import { errorStrings } from './errors.ts';
import { welcomeStrings } from './welcome.ts';
import { settingsStrings } from './settings.ts';
import { pairingStrings } from './pairing.ts';
import { nearbyStrings } from './nearby.ts';
import { accountStrings } from './account.ts';
import { aboutStrings } from './about.ts';
import { tabStrings } from './tabs.ts';
import { fileStrings } from './files.ts';
import { galleryStrings } from './gallery.ts';
import { mediaStrings } from './media.ts';
import { inboxStrings } from './inbox.ts';
import { incomingStrings } from './incoming.ts';
import { pickerStrings } from './picker.ts';
import { sendStrings } from './send.ts';
import { transferDetailStrings } from './transfer-detail.ts';
import { transferStatusStrings } from './transfer-status.ts';
import { transfersStrings } from './transfers.ts';

export const englishStrings = {
  archive: archiveStrings,
  common: commonStrings,
  device: deviceStrings,
  errors: errorStrings,
  welcome: welcomeStrings,
  settings: settingsStrings,
  pairing: pairingStrings,
  nearby: nearbyStrings,
  account: accountStrings,
  about: aboutStrings,
  tabs: tabStrings,
  files: fileStrings,
  gallery: galleryStrings,
  media: mediaStrings,
  inbox: inboxStrings,
  incoming: incomingStrings,
  picker: pickerStrings,
  send: sendStrings,
  transferDetail: transferDetailStrings,
  transferStatus: transferStatusStrings,
  transfers: transfersStrings,
} as const;
