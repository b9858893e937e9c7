import type { EngineAdapters, GalleryWriter, InboxEntry, Settings, SourceFile } from '@crosslane/core';
import { createGalleryService, type GalleryService, type SaveSummary } from '@crosslane/core/gallery';
import { createJpeg, createLivePhotoFixture, createMotionJpeg } from '@crosslane/core/motion-photo/testing';
import { createTemporaryDirectory } from '@crosslane/node-adapters/testing/temporary-directory.ts';
import { writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { onTestFinished } from 'vitest';
import { RecordingGallery } from './recording-gallery.ts';
import { createDevicePair, waitUntil, type TestDevice } from './test-device.ts';

/** A file to send. Null `bytes` make it unreadable. */
export type TestFile = Pick<SourceFile, 'name' | 'kind' | 'pairKey'> & { bytes: Uint8Array | null };

const livePhoto = await createLivePhotoFixture();
export const PHOTO = { name: 'photo.jpg', bytes: createJpeg() };
export const MOTION_PHOTO = { name: 'PXL_1.MP.jpg', bytes: createMotionJpeg() };
/** The halves as a computer sends them: related only by their content. */
export const STILL = { name: 'IMG_1.JPG', bytes: livePhoto.still };
export const VIDEO = { name: 'IMG_1.MOV', bytes: livePhoto.video };

/** Marks the files as an iPhone does. */
export function offerAsPair(...files: TestFile[]): TestFile[] {
  return files.map((file) => ({ ...file, kind: 'live_photo', pairKey: 'asset-1' }));
}

interface GalleryDeviceOptions {
  motionFormat?: GalleryWriter['motionFormat'];
  settings?: Partial<Settings>;
  /** The sender does not read this file until `releaseHeldFile`. */
  heldFileName?: string;
}

/** Two real engines. The receiver runs the gallery service over a `RecordingGallery`. */
export class GalleryDevices {
  readonly sender: TestDevice;
  readonly receiver: TestDevice;
  readonly gallery: RecordingGallery;
  readonly releaseHeldFile: () => void;
  service!: GalleryService;
  stopService!: () => Promise<void>;
  private readonly autoSaveSummaries: SaveSummary[] = [];

  constructor(
    devices: { sender: TestDevice; receiver: TestDevice },
    gallery: RecordingGallery,
    releaseHeldFile: () => void,
  ) {
    this.sender = devices.sender;
    this.receiver = devices.receiver;
    this.gallery = gallery;
    this.releaseHeldFile = releaseHeldFile;
    this.startService();
  }

  async restartReceiver(): Promise<void> {
    await this.stopService();
    await this.receiver.restart();
    this.startService();
  }

  async sendFiles(files: readonly TestFile[]): Promise<string | undefined> {
    const directory = createTemporaryDirectory();
    const sources = files.map(({ bytes, ...file }) => {
      const uri = join(directory, file.name);
      if (bytes) writeFileSync(uri, bytes);
      return { ...file, uri, size: bytes?.length ?? 1, modifiedAt: null };
    });
    const [transfer] = await this.sender.engine.transfers.sendFiles([this.receiver.id], { files: sources });
    return transfer?.id;
  }

  /** Sends the files and resolves with all Inbox entries once the transfer has ended. */
  async transferFiles(files: readonly TestFile[]): Promise<InboxEntry[]> {
    await this.sender.waitUntilFinished(await this.sendFiles(files));
    return this.listEntries();
  }

  async listEntries(): Promise<InboxEntry[]> {
    const { inbox } = this.receiver.engine;
    return (await Promise.all((await inbox.listGroups()).map(({ id }) => inbox.listEntries(id)))).flat();
  }

  async waitForInspectedEntries(entryCount: number): Promise<InboxEntry[]> {
    await waitUntil(async () => (await this.listEntries()).length === entryCount);
    await waitUntil(async () => (await this.receiver.engine.inbox.listUninspectedEntries(1)).length === 0);
    return this.listEntries();
  }

  /** Resolves with the summary of the next transfer that auto-save finishes. */
  waitForAutoSave(): Promise<SaveSummary> {
    return waitUntil(() => this.autoSaveSummaries.shift());
  }

  private startService(): void {
    const { engine, adapters, errors } = this.receiver;
    this.service = createGalleryService(engine, {
      ...adapters,
      gallery: this.gallery,
      logError: (error) => errors.push(error),
    });
    this.service.subscribe('autoSaveFinished', (summary) => this.autoSaveSummaries.push(summary));
    this.stopService = this.service.start();
  }
}

export async function createGalleryDevices(options: GalleryDeviceOptions = {}): Promise<GalleryDevices> {
  const { motionFormat = 'live_photo', settings = {}, heldFileName } = options;
  const release = Promise.withResolvers<undefined>();
  const overrideAdapters = ({ sources }: EngineAdapters): Partial<EngineAdapters> => ({
    sources: {
      ...sources,
      async openSource(uri) {
        if (basename(uri) === heldFileName) await release.promise;
        return sources.openSource(uri);
      },
    },
  });
  const pair = await createDevicePair({ sender: { overrideAdapters } });
  await pair.receiver.engine.settings.updateSettings(settings);
  const gallery = new RecordingGallery(motionFormat, (location) => pair.receiver.adapters.fileSystem.getUri(location));
  const devices = new GalleryDevices(pair, gallery, () => release.resolve(undefined));
  onTestFinished(async () => {
    devices.releaseHeldFile();
    await devices.stopService();
  });
  return devices;
}
