import type { LocalDevice } from '../identity/device.ts';
import { registerDevice } from './account-api.ts';
import type { DeviceRegistration } from './account-schemas.ts';
import { replaceSession, type Session } from './account-storage.ts';
import type { AccountStore } from './account-store.ts';
import type { RemoteClientOptions } from './types.ts';

/** Keeps this device's own name and its name in the registry equal. Calls must not overlap. */
export interface NameSync {
  /** Sends the local name if it has changed. */
  publishName: (session: Session) => Promise<void>;
  /** Applies a rename that another device made. A local change that is not published yet takes precedence. */
  adoptName: (session: Session) => Promise<void>;
}

export function toRegistration({ id, name, platform, formFactor, certFingerprint }: LocalDevice): DeviceRegistration {
  return { deviceId: id, name, platform, formFactor, fingerprint: certFingerprint };
}

export function createNameSync(options: RemoteClientOptions, store: AccountStore): NameSync {
  async function savePublishedName(session: Session, publishedName: string): Promise<void> {
    if (!store.isCurrentSession(session)) return;
    const updatedSession = { ...session, publishedName };
    store.update({ session: updatedSession });
    await replaceSession(options.adapters.secureStore, session, updatedSession);
  }

  return {
    async publishName(session) {
      const device = options.getLocalDevice();
      if (device.name === session.publishedName) return;
      await registerDevice(session, toRegistration(device));
      await savePublishedName(session, device.name);
    },

    async adoptName(session) {
      const { id, name } = options.getLocalDevice();
      const record = store.getDevices()?.find(({ deviceId }) => deviceId === id);
      if (!record || record.name === name || name !== session.publishedName) return;
      await options.renameLocalDevice(record.name);
      await savePublishedName(session, record.name);
    },
  };
}
