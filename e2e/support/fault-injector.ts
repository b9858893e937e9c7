import { createHash } from 'node:crypto';
import { FileError, type EngineAdapters, type FileErrorCode } from '@crosslane/core';
import type { TestDevice } from './test-device.ts';

/** Payload bytes of the fault test's files. No header or length prefix contains this many in a row. */
export const CORRUPTION_MARKER = Buffer.alloc(16, 0xfe);

const FAULT_PROBABILITY = 0.05;
const MAX_FAULTS = 6;

/** Thrown by every storage call of an engine after its simulated crash. */
export class CrashError extends Error {}

/** Injects a bounded number of faults at adapter calls that a seeded generator picks. */
export class FaultInjector {
  readonly faults: string[] = [];
  private readonly seed: number;
  private drawCount = 0;
  private isEnabled = false;
  private pendingRestartCount = 0;
  private restarts: Promise<void> = Promise.resolve();

  constructor(seed: number) {
    this.seed = seed;
  }

  /** Returns a number in [0, 1). */
  drawNumber(): number {
    return createHash('sha256').update(`${this.seed} ${this.drawCount++}`).digest().readUInt32BE() / 2 ** 32;
  }

  enableFaults(): void {
    this.isEnabled = true;
  }

  /** Resolves once every crashed engine runs again. */
  async disableFaults(): Promise<void> {
    this.isEnabled = false;
    await this.restarts;
  }

  injectLinkFaults(device: TestDevice): void {
    device.link.onWrite = (bytes) => {
      if (this.shouldInject('disconnect')) device.link.closeConnections();
      const offset = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).indexOf(CORRUPTION_MARKER);
      if (offset >= 0 && this.shouldInject('corrupt')) bytes[offset + CORRUPTION_MARKER.length / 2] = 0;
    };
  }

  /** A crash makes all later storage calls fail, so the engine leaves behind what a killed process would. */
  wrapAdapters({ database, fileSystem }: EngineAdapters, getDevice: () => TestDevice): Partial<EngineAdapters> {
    let hasCrashed = false;
    const injectFault = (operation: string, ...codes: FileErrorCode[]): void => {
      if (!hasCrashed && this.shouldInject(`crash before ${operation}`)) {
        hasCrashed = true;
        this.restartDevice(getDevice());
      }
      if (hasCrashed) throw new CrashError();
      const code = codes.find((candidate) => this.shouldInject(`${candidate} in ${operation}`, 0.25));
      if (code) throw new FileError(code, `injected ${code} in ${operation}`);
    };
    const wrapCall =
      <Arguments extends unknown[], Result>(
        operation: string,
        call: (...values: Arguments) => Promise<Result>,
        ...codes: FileErrorCode[]
      ) =>
      async (...values: Arguments): Promise<Result> => {
        injectFault(operation, ...codes);
        return call(...values);
      };
    const codes: FileErrorCode[] = ['io_error', 'not_enough_space'];
    return {
      database: { ...database, runTransaction: wrapCall('commit', database.runTransaction.bind(database)) },
      fileSystem: {
        ...fileSystem,
        writeFile: wrapCall('writeFile', fileSystem.writeFile.bind(fileSystem), ...codes),
        openWriter: wrapCall('openWriter', fileSystem.openWriter.bind(fileSystem), ...codes),
        syncLocations: wrapCall('syncLocations', fileSystem.syncLocations.bind(fileSystem), ...codes),
        moveFile: wrapCall('moveFile', fileSystem.moveFile.bind(fileSystem), ...codes),
        deleteLocation: wrapCall('deleteLocation', fileSystem.deleteLocation.bind(fileSystem)),
      },
    };
  }

  private shouldInject(fault: string, weight = 1): boolean {
    if (!this.isEnabled || this.pendingRestartCount > 0 || this.faults.length >= MAX_FAULTS) return false;
    if (this.drawNumber() >= FAULT_PROBABILITY * weight) return false;
    this.faults.push(fault);
    return true;
  }

  private restartDevice(device: TestDevice): void {
    this.pendingRestartCount++;
    device.link.disconnect();
    this.restarts = this.restarts.then(async () => {
      await device.restart();
      device.link.reconnect();
      this.pendingRestartCount--;
    });
  }
}
