import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../theme/index.ts';
import { FormRow } from './form-row.tsx';
import { MaterialSwitch } from './material-switch.tsx';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactElement {
  const { colors, isAndroid, spacing } = useTheme();
  return (
    <FormRow
      title={title}
      subtitle={subtitle}
      trailing={
        isAndroid ? (
          <MaterialSwitch label={title} value={value} onChange={onChange} />
        ) : (
          <Switch
            aria-label={title}
            value={value}
            onValueChange={onChange}
            hitSlop={spacing.sm}
            trackColor={{ true: colors.accent, false: colors.separator }}
          />
        )
      }
    />
  );
}
