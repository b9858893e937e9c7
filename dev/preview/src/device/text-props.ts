import type { TextProps } from 'react-native';

type NativeTextProps = Pick<
  TextProps,
  'adjustsFontSizeToFit' | 'allowFontScaling' | 'ellipsizeMode' | 'maxFontSizeMultiplier'
>;

interface Fiber {
  return: Fiber | null;
  type: { displayName?: string } | null;
  memoizedProps: NativeTextProps;
}

const TEXT_COMPONENT_NAMES = ['Text', 'TextInput'];

/**
 * Returns the props of the `Text` or `TextInput` that rendered `element`. react-native-web drops these props before
 * they reach the DOM, so the element's React fiber is their only record.
 */
export function getTextProps(element: Element): NativeTextProps {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  let fiber = fiberKey ? (Reflect.get(element, fiberKey) as Fiber) : null;
  while (fiber && !TEXT_COMPONENT_NAMES.includes(fiber.type?.displayName ?? '')) fiber = fiber.return;
  return fiber?.memoizedProps ?? {};
}
