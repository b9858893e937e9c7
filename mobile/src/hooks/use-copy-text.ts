import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useAdapters } from '../app-context.tsx';
import { useRunAction } from './use-run-action.ts';

/** Returns a function that writes `text` to the clipboard and reports the result in a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useAdapters();
  const runAction = useRunAction();
  return (text) =>
    runAction(async () => {
      await clipboard.setText(text);
      toast.success(t('common.copied'));
    });
}
