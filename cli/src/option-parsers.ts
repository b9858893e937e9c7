import { resolve } from 'node:path';
import { deviceNameSchema, MAX_DEVICE_NAME_LENGTH } from '@crosslane/core';
import { InvalidArgumentError } from 'commander';

const MAX_PORT = 65_535;
const MAX_TIMEOUT_SECONDS = 3_600;

export function parseNonEmpty(value: string): string {
  if (value.trim() === '') throw new InvalidArgumentError('It must not be empty.');
  return value;
}

/** An empty path, which is what an unset shell variable gives, would otherwise mean the working directory. */
export function parsePath(value: string): string {
  return resolve(parseNonEmpty(value));
}

/** Returns the parser of a repeatable option or variadic argument. */
export function collectValues(parseValue: (value: string) => string): (value: string, values?: string[]) => string[] {
  return (value, values = []) => {
    values.push(parseValue(value));
    return values;
  };
}

export function parseDeviceName(value: string): string {
  const { data: name } = deviceNameSchema.safeParse(value);
  if (name === undefined) throw new InvalidArgumentError(`Use 1 to ${MAX_DEVICE_NAME_LENGTH} characters.`);
  return name;
}

export function parsePort(value: string): number {
  const port = Number(parseNonEmpty(value));
  if (Number.isInteger(port) && port >= 0 && port <= MAX_PORT) return port;
  throw new InvalidArgumentError(`Use a whole number from 0 to ${MAX_PORT}.`);
}

export function parseTimeoutSeconds(value: string): number {
  const seconds = Number(parseNonEmpty(value));
  if (seconds >= 0 && seconds <= MAX_TIMEOUT_SECONDS) return seconds;
  throw new InvalidArgumentError(`Use a number from 0 to ${MAX_TIMEOUT_SECONDS}.`);
}
