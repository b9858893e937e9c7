import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormGroup, FormRow } from '../../components/ui/index.ts';
import { useRootNavigation } from '../../navigation/routes.ts';
import { useRemoteRouteName } from '../../navigation/use-remote-route-name.ts';

/** The ways to connect when discovery fails. Each one replaces the sheet that shows this group. */
export function ConnectionAlternatives({ hasScanOption }: { hasScanOption: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const remoteRouteName = useRemoteRouteName();
  return (
    <FormGroup title={t('nearby.help.alternativesTitle')}>
      {hasScanOption && (
        <FormRow
          icon="scan"
          title={t('nearby.help.scan.title')}
          subtitle={t('nearby.help.scan.message')}
          hasChevron
          onPress={() => navigation.replace('Scan')}
        />
      )}
      <FormRow
        icon="wifi"
        title={t('nearby.hotspot.action')}
        subtitle={t('nearby.help.hotspotMessage')}
        hasChevron
        onPress={() => navigation.replace('Hotspot')}
      />
      <FormRow
        icon="globe"
        title={t('nearby.help.remote.title')}
        subtitle={t('nearby.help.remote.message')}
        hasChevron
        onPress={() => navigation.replace(remoteRouteName)}
      />
    </FormGroup>
  );
}
