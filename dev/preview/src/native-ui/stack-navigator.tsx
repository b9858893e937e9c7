import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
} from '@react-navigation/native';
import type {
  createNativeStackNavigator,
  NativeStackNavigationEventMap,
  NativeStackNavigationOptions,
  NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import { useEffect, type ReactNode } from 'react';
import { isOpaque, StackScene } from './stack-scene.tsx';
import './stack.css';

function StackNavigator(props: NativeStackNavigatorProps): ReactNode {
  const { state, descriptors, navigation, render } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(StackRouter, props);
  const scenes = state.routes.flatMap((route) => descriptors[route.key] ?? []);
  const topOpaqueIndex = scenes.findLastIndex((scene) => isOpaque(scene.options));
  const topRouteKey = state.routes[state.index]?.key;

  useEffect(() => {
    navigation.emit({ type: 'transitionEnd', target: topRouteKey, data: { closing: false } });
  }, [navigation, topRouteKey]);

  return render(
    <div className="stack">
      {scenes.map((scene, index) => (
        <div
          key={scene.route.key}
          className="scene"
          data-covered={index < topOpaqueIndex}
          inert={index !== state.index}
          aria-hidden={index !== state.index}
        >
          <StackScene {...scene} canGoBack={index > 0}>
            {scene.render()}
          </StackScene>
        </div>
      ))}
    </div>,
  );
}

/** Takes the options of the native stack, whose own web version has no large titles or sheets. */
export const createStackNavigator: typeof createNativeStackNavigator = createNavigatorFactory(StackNavigator);
