import type { FileLocation, GalleryWriter } from '@crosslane/core';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';

export interface GalleryFile {
  name: string;
  bytes: Uint8Array;
}

const REJECTED_TYPES = /\.(svg|mkv)$/;
const UUID = /[0-9A-F]{8}(-[0-9A-F]{4}){3}-[0-9A-F]{12}/;

/** Stands in for the system gallery. Like iOS Photos, it refuses a pair whose halves share no identifier. */
export class RecordingGallery implements GalleryWriter {
  readonly motionFormat: GalleryWriter['motionFormat'];
  /** An asset has one file, or the still and the video of a Live Photo. */
  assets: { id: string; files: GalleryFile[] }[] = [];
  hasWriteAccess = true;
  hasReadAccess = true;
  private readonly getFilePath: (location: FileLocation) => string;

  constructor(motionFormat: GalleryWriter['motionFormat'], getFilePath: (location: FileLocation) => string) {
    this.motionFormat = motionFormat;
    this.getFilePath = getFilePath;
  }

  listAssetNames(): string[] {
    return this.assets.map(({ files }) => files.map(({ name }) => name).join(' + ')).sort();
  }

  async requestWriteAccess(): Promise<boolean> {
    return this.hasWriteAccess;
  }

  async saveFile(location: FileLocation): Promise<string> {
    if (REJECTED_TYPES.test(location.path)) throw new Error(`path ${location.path} has an unsupported type`);
    return this.addAsset([await this.readFile(location)]);
  }

  async saveLivePhoto(still: FileLocation, video: FileLocation): Promise<string> {
    const files = [await this.readFile(still), await this.readFile(video)];
    const [stillId, videoId] = files.map(({ bytes }) => UUID.exec(Buffer.from(bytes).toString('latin1'))?.[0]);
    if (stillId === undefined || stillId !== videoId)
      throw new Error(`identifiers ${stillId} and ${videoId} do not match`);
    return this.addAsset(files);
  }

  async hasAsset(assetId: string): Promise<boolean> {
    return this.hasReadAccess && this.assets.some(({ id }) => id === assetId);
  }

  private addAsset(files: GalleryFile[]): string {
    const id = randomUUID();
    this.assets.push({ id, files });
    return id;
  }

  private async readFile(location: FileLocation): Promise<GalleryFile> {
    const filePath = this.getFilePath(location);
    return { name: basename(filePath), bytes: new Uint8Array(await readFile(filePath)) };
  }
}
