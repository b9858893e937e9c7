import { EventEmitter } from 'eventemitter3';
import type { Engine } from '../engine/types.ts';
import type { InboxEntry } from '../inbox/types.ts';
import { AutoSaver } from './auto-saver.ts';
import { BackgroundTask } from './background-task.ts';
import { DerivedFiles } from './derived-files.ts';
import { ItemSaver } from './item-saver.ts';
import { MediaInspector } from './media-inspector.ts';
import { MotionImporter } from './motion-importer.ts';
import type { ExtractedVideo, GalleryAdapters, GalleryEvents, SaveProgress, SaveSummary } from './types.ts';

export interface GalleryService {
  /** Starts inspection and auto-save. Returns the function that stops them, which must precede `Engine.stop`. */
  start(): () => Promise<void>;
  /**
   * Saves the photos and videos among `entries`, each with the other half of its pair. Resolves with null, and saves
   * nothing, when gallery access is denied.
   */
  saveEntries(
    entries: readonly InboxEntry[],
    onProgress?: (progress: SaveProgress) => void,
  ): Promise<SaveSummary | null>;
  /** Resolves with null when the entry is not a motion photo. */
  extractVideo(entry: InboxEntry): Promise<ExtractedVideo | null>;
  /** Prompts when the OS still allows it. Granted access resumes auto-save. */
  requestAccess(): Promise<boolean>;
  /** Returns true when the latest request for access was denied. */
  isAccessDenied(): boolean;
  /** Returns, once, the entries of the latest `saveEntries` call if it was denied. */
  takeDeniedEntries(): InboxEntry[];
  /** Returns the function that unsubscribes. */
  subscribe<Name extends keyof GalleryEvents>(eventName: Name, listener: GalleryEvents[Name]): () => void;
}

export function createGalleryService(engine: Engine, adapters: GalleryAdapters): GalleryService {
  const { inbox } = engine;
  const events = new EventEmitter<keyof GalleryEvents>();
  const derivedFiles = new DerivedFiles(adapters);
  const inspector = new MediaInspector(inbox, adapters.fileSystem);
  const motionImporter = new MotionImporter(adapters, derivedFiles);
  const itemSaver = new ItemSaver({ inbox, adapters, derivedFiles, motionImporter });
  let autoSaver: AutoSaver | null = null;
  let isAccessDenied = false;
  let deniedEntries: InboxEntry[] = [];

  async function requestAccess(): Promise<boolean> {
    const wasDenied = isAccessDenied;
    const isGranted = await adapters.gallery.requestWriteAccess();
    isAccessDenied = !isGranted;
    events.emit('accessChanged');
    if (wasDenied && isGranted) await autoSaver?.resume();
    return isGranted;
  }

  return {
    requestAccess,
    isAccessDenied: () => isAccessDenied,
    takeDeniedEntries: () => deniedEntries.splice(0),

    start() {
      const inspection = new BackgroundTask(async () => {
        if (await inspector.inspectNextBatch()) inspection.requestRun();
      }, adapters.logError);
      const unsubscribe = engine.subscribe('inboxChanged', () => inspection.requestRun());
      inspection.requestRun();
      const orphanDeletion = derivedFiles.deleteOrphans();
      autoSaver = new AutoSaver({
        engine,
        adapters,
        inspector,
        itemSaver,
        // After a denial, only an action of the user prompts again.
        ensureAccess: async () => !isAccessDenied && requestAccess(),
        onFinished: (summary) => events.emit('autoSaveFinished', summary),
      });
      return async () => {
        unsubscribe();
        await Promise.all([inspection.stop(), autoSaver?.stop(), orphanDeletion]);
      };
    },

    async saveEntries(entries, onProgress) {
      const items = await inspector.resolveItems(entries);
      const isDenied = items.length > 0 && !(await requestAccess());
      deniedEntries = isDenied ? [...entries] : [];
      if (isDenied) return null;
      const summary: SaveSummary = {};
      for (const [doneCount, item] of items.entries()) {
        onProgress?.({ doneCount, totalCount: items.length });
        const outcome = await itemSaver.saveItem(item);
        summary[outcome] = (summary[outcome] ?? 0) + 1;
      }
      return summary;
    },

    async extractVideo(entry) {
      const location = await motionImporter.extractVideo(entry);
      return (
        location && { uri: adapters.fileSystem.getUri(location), release: () => derivedFiles.deleteFile(location) }
      );
    },

    subscribe(eventName, listener) {
      events.on(eventName, listener);
      return () => void events.off(eventName, listener);
    },
  };
}
