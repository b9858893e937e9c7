import { parsePairingUrl } from '@crosslane/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useAdapters, useEngine } from '../app-context.tsx';
import { useRootNavigation } from '../navigation/routes.ts';

/** The app's scheme also carries the URLs of the share extension and the development client. */
const PAIRING_URL_PATTERN = /^crosslane:\/\/pair\b/i;

/** Asks for confirmation of a pairing URL, because any app or web page can open one. */
export function usePairingLinks(): void {
  const { t } = useTranslation();
  const engine = useEngine();
  const { links } = useAdapters();
  const navigation = useRootNavigation();

  useEffect(
    () =>
      links.subscribeToUrls((url) => {
        if (!PAIRING_URL_PATTERN.test(url)) return;
        const pairingInfo = parsePairingUrl(url);
        if (pairingInfo === null) toast.error(t('pairing.link.invalid'));
        else if (pairingInfo.id === engine.getLocalDevice().id) toast.info(t('pairing.link.ownLink'));
        // `navigate` would let a second URL replace the device under a confirmation that is already open.
        else navigation.push('ConfirmPairing', { pairingInfo });
      }),
    [engine, links, navigation, t],
  );
}
