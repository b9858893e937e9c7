import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FeatureRow, ScrollColumn } from '../../components/ui/index.ts';

const SECTIONS = [
  { name: 'tracking', icon: 'shield' },
  { name: 'files', icon: 'lock' },
  { name: 'network', icon: 'visibility' },
  { name: 'server', icon: 'server' },
  { name: 'deletion', icon: 'delete' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollColumn hasBottomInset>
      {SECTIONS.map(({ name, icon }) => (
        <FeatureRow
          key={name}
          icon={icon}
          title={t(`about.privacy.sections.${name}.title`)}
          message={t(`about.privacy.sections.${name}.message`)}
        />
      ))}
    </ScrollColumn>
  );
}
