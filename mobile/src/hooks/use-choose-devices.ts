import { useStores } from '../app-context.tsx';
import { useRootNavigation } from '../navigation/routes.ts';
import type { OutgoingContent } from '../stores/app-stores.ts';

/** Returns a function that opens the sheet in which the user picks the targets of `content`. */
export function useChooseDevices(): (content: OutgoingContent) => void {
  const { draft } = useStores();
  const navigation = useRootNavigation();
  return (content) => {
    draft.setState(content, true);
    navigation.navigate('ChooseDevices');
  };
}
