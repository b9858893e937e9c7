import { existsSync, statfsSync } from 'node:fs';
import type { FileNameRules } from '@crosslane/core';

/** Linux `statfs` magic numbers of the file systems that forbid more than `/` and NUL. */
const RULES_BY_FILE_SYSTEM_TYPE = new Map<number, FileNameRules>([
  [0x4d44, 'fat'], // vfat
  [0x2011bab0, 'fat'], // exfat
  [0x7366746e, 'windows'], // ntfs3
  [0xff534d42, 'windows'], // cifs
  [0xfe534d42, 'windows'], // smb2
]);

export function getNameRules(directory: string): FileNameRules {
  if (process.platform === 'win32') return 'windows';
  if (process.platform !== 'linux' || !existsSync(directory)) return 'posix';
  return RULES_BY_FILE_SYSTEM_TYPE.get(statfsSync(directory).type) ?? 'posix';
}
