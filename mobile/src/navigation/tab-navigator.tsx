import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TransferEffects } from '../effects/transfer-effects.tsx';
import { usePairingLinks } from '../effects/use-pairing-links.ts';
import { useSessionExpiry } from '../effects/use-session-expiry.ts';
import { InboxScreen } from '../screens/inbox/inbox-screen.tsx';
import { NearbyScreen } from '../screens/nearby/nearby-screen.tsx';
import { SettingsScreen } from '../screens/settings/settings-screen.tsx';
import { TransfersScreen } from '../screens/transfers/transfers-screen.tsx';
import { useTheme } from '../theme/index.ts';
import type { TabParamList } from './routes.ts';
import { getLargeTitleOptions, getStackOptions } from './screen-options.tsx';
import { TabBar } from './tab-bar.tsx';
import { useStackNavigator } from './use-stack-navigator.ts';

interface TabDefinition {
  name: keyof TabParamList;
  screenName: string;
  component: ComponentType;
}

const TABS: TabDefinition[] = [
  { name: 'NearbyTab', screenName: 'Nearby', component: NearbyScreen },
  { name: 'TransfersTab', screenName: 'Transfers', component: TransfersScreen },
  { name: 'InboxTab', screenName: 'Inbox', component: InboxScreen },
  { name: 'SettingsTab', screenName: 'Settings', component: SettingsScreen },
];

const Tab = createBottomTabNavigator<TabParamList>();

/** The first route of the root stack. It stays mounted after onboarding, so it also hosts the app-wide effects. */
export function TabNavigator(): ReactElement {
  usePairingLinks();
  useSessionExpiry();
  return (
    <>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map((tab) => (
          <Tab.Screen key={tab.name} name={tab.name}>
            {() => <TabStack {...tab} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
      <TransferEffects />
    </>
  );
}

/** Each tab is a native stack, which provides its large title. */
function TabStack({ name, screenName, component }: TabDefinition): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const Stack = useStackNavigator();
  return (
    <Stack.Navigator screenOptions={getStackOptions(theme)}>
      <Stack.Screen name={screenName} component={component} options={getLargeTitleOptions(theme, t(`tabs.${name}`))} />
    </Stack.Navigator>
  );
}
