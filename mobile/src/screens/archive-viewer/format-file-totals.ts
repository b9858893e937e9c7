import type { FileTotals } from '@crosslane/core/archive';
import { joinDetails } from '../../format/details.ts';
import { formatBytes } from '../../format/sizes.ts';
import { i18n } from '../../strings/index.ts';

export function formatFileTotals({ fileCount, totalBytes }: FileTotals): string {
  return joinDetails(i18n.t('files.count', { count: fileCount }), formatBytes(totalBytes));
}
