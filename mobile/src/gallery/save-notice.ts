import type { SaveOutcome, SaveSummary } from '@crosslane/core/gallery';
import { toast } from 'sonner-native';
import { i18n } from '../strings/index.ts';

const PROBLEM_OUTCOMES = [
  'saved_as_two_files',
  'saved_without_pair',
  'rejected',
  'missing',
  'not_enough_space',
] as const;
const PROBLEM_TOAST_OPTIONS = { duration: 10_000, closeButton: true };

interface SaveNotice {
  tone: 'success' | 'warning' | 'error';
  title: string;
  description: string | undefined;
}

/** Returns null when `summary` covers no item. */
export function createSaveNotice(summary: SaveSummary): SaveNotice | null {
  const { t } = i18n;
  const getCount = (outcome: SaveOutcome): number => summary[outcome] ?? 0;
  const savedCount = getCount('saved') + getCount('saved_as_two_files') + getCount('saved_without_pair');
  const problems = PROBLEM_OUTCOMES.filter((outcome) => getCount(outcome) > 0);
  if (savedCount === 0 && problems.length === 0) {
    return summary.already_saved ? { tone: 'success', title: t('gallery.alreadySaved'), description: undefined } : null;
  }

  const details = [...problems, 'already_saved' as const]
    .filter((outcome) => getCount(outcome) > 0)
    .map((outcome) => t(`gallery.details.${outcome}`, { count: getCount(outcome) }));
  const description = details.length === 0 ? undefined : details.join(' ');
  if (savedCount === 0) return { tone: 'error', title: t('gallery.notSaved'), description };
  const isOneSplitItem = savedCount === 1 && summary.saved_as_two_files === 1;
  const title = isOneSplitItem ? t('gallery.savedAsTwoFiles') : t('gallery.saved', { count: savedCount });
  return { tone: problems.length === 0 ? 'success' : 'warning', title, description };
}

export function showSaveNotice({ tone, title, description }: SaveNotice): void {
  toast[tone](title, { description, ...(tone !== 'success' && PROBLEM_TOAST_OPTIONS) });
}
