import type { ParamListBase } from '@react-navigation/native';
import type { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useAdapters } from '../app-context.tsx';

/** Creates the stack navigator's components once for the lifetime of the caller. */
export function useStackNavigator<ParamList extends ParamListBase>(): ReturnType<
  typeof createNativeStackNavigator<ParamList>
> {
  const { nativeUi } = useAdapters();
  const [stack] = useState(() => nativeUi.createStackNavigator<ParamList>());
  return stack;
}
