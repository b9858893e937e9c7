import type { ReactElement } from 'react';
import { View } from 'react-native';
import packageLicenses from '../../../assets/licenses.json';
import { FormGroup, FormRow, ScrollColumn, Text } from '../../components/ui/index.ts';
import type { RootScreenProps } from '../../navigation/routes.ts';
import { SEVEN_ZIP_LICENSE } from '../../strings/en/seven-zip-license.ts';

const LICENSES = [SEVEN_ZIP_LICENSE, ...packageLicenses];

export function LicensesScreen({ navigation }: RootScreenProps<'Licenses'>): ReactElement {
  return (
    <ScrollColumn hasBottomInset>
      <FormGroup>
        {LICENSES.map(({ name, license }) => (
          <FormRow
            key={name}
            title={name}
            subtitle={license}
            hasChevron
            onPress={() => navigation.navigate('License', { name })}
          />
        ))}
      </FormGroup>
    </ScrollColumn>
  );
}

export function LicenseScreen({ route }: RootScreenProps<'License'>): ReactElement {
  const { name } = route.params;
  const entry = LICENSES.find((candidate) => candidate.name === name);
  if (!entry) throw new Error(`LICENSES has no entry with name ${name}`);
  return (
    <ScrollColumn hasBottomInset>
      <View>
        <Text role="heading" variant="sectionHeading">
          {name}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {entry.license}
        </Text>
      </View>
      <Text variant="secondary" selectable>
        {entry.text}
      </Text>
    </ScrollColumn>
  );
}
