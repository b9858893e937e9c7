import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { Notice } from './src/controls/notice.tsx';
import { loadPage } from './src/load-page.tsx';
import { parsePreviewOptions } from './src/preview-options.ts';

const DISCONNECTED_MESSAGE = 'npm run dev has stopped, or the app was opened in another tab.';

const usePageStore = create<{ page: ReactNode }>(() => ({ page: null }));

function showPage(page: ReactNode): void {
  usePageStore.setState({ page });
}

function Preview(): ReactNode {
  return usePageStore((state) => state.page);
}

registerRootComponent(Preview);
loadPage(parsePreviewOptions(location.search), () => showPage(<Notice message={DISCONNECTED_MESSAGE} />))
  .then(showPage)
  .catch((error: unknown) => showPage(<Notice message={String(error)} />));
