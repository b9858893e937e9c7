import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';
import type { NativeUi } from '../platform/native-ui.ts';

function Header({ back, navigation, options }: NativeStackHeaderProps): ReactElement {
  const { title = '', headerTitle, headerLeft, headerRight } = options;
  return (
    <View>
      {back && <Pressable role="button" aria-label="Back" onPress={() => navigation.goBack()} />}
      {headerLeft?.({})}
      {typeof headerTitle === 'function' ? headerTitle({ children: title }) : <Text role="heading">{title}</Text>}
      {headerRight?.({})}
    </View>
  );
}

const Stack = createNativeStackNavigator();

function Navigator({
  screenOptions,
  children,
}: {
  screenOptions: NativeStackNavigationOptions;
  children: ReactNode;
}): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ header: (props) => <Header {...props} />, ...screenOptions }}>
      {children}
    </Stack.Navigator>
  );
}

/** The real native stack, with a queryable header in place of the one that the OS draws. */
export const createStackNavigator = (() => ({ ...Stack, Navigator })) as NativeUi['createStackNavigator'];
