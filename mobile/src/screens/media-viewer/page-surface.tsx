import { toDisplayText } from '@crosslane/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';
import type { PageProps } from './media-pager.tsx';

interface PageSurfaceProps extends PageProps {
  gesture: ComposedGesture;
  style: AnimatedStyle<ViewStyle>;
  children: ReactNode;
}

/** Places a photo or video in the viewport as one accessible element, and detects `gesture` on the whole page. */
export function PageSurface({
  item,
  layout,
  isActive,
  onTap,
  gesture,
  style,
  children,
}: PageSurfaceProps): ReactElement {
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        tabIndex={isActive ? 0 : -1}
        role="img"
        aria-label={toDisplayText(item.file.name)}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onTap}
        style={styles.page}
      >
        <Animated.View style={[styles.content, layout.viewport, style]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 }, content: { pointerEvents: 'none' } });
