import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme, type ColorName } from '../../theme/index.ts';

const HEIGHT = 40;
const MAX_WIDTH = 220;
const DOT_RADIUS = 3.5;

interface Point {
  x: number;
  y: number;
}

/** A decorative line of the speed so far, from 0 to its peak. */
export function SpeedGraph({ samples, color }: { samples: readonly number[]; color: ColorName }): ReactElement {
  const stroke = useTheme().colors[color];
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const points = getPoints(samples, width);
  const lastPoint = points.at(-1);
  const line = getSmoothPath(points);

  return (
    <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.graph}>
      {lastPoint && points.length > 1 && width > 0 && (
        <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={stroke} stopOpacity={0.24} />
              <Stop offset={1} stopColor={stroke} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={`${line} V${HEIGHT} H${DOT_RADIUS} Z`} fill={`url(#${gradientId})`} />
          <Path d={line} fill="none" stroke={stroke} strokeWidth={2} strokeLinecap="round" />
          <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} fill={stroke} />
        </Svg>
      )}
    </View>
  );
}

function getPoints(samples: readonly number[], width: number): Point[] {
  const peak = Math.max(1, ...samples);
  return samples.map((sample, index) => ({
    x: DOT_RADIUS + (index / Math.max(1, samples.length - 1)) * (width - 2 * DOT_RADIUS),
    y: DOT_RADIUS + (1 - sample / peak) * (HEIGHT - 2 * DOT_RADIUS),
  }));
}

/** Joins the points with cubic curves that are horizontal at each point, so the line never overshoots. */
function getSmoothPath(points: readonly Point[]): string {
  return points
    .map(({ x, y }, index) => {
      const previous = points[index - 1];
      if (previous === undefined) return `M${x},${y}`;
      const middleX = (previous.x + x) / 2;
      return `C${middleX},${previous.y} ${middleX},${y} ${x},${y}`;
    })
    .join(' ');
}

const styles = StyleSheet.create({
  graph: { flex: 1, maxWidth: MAX_WIDTH, height: HEIGHT, marginLeft: 'auto' },
});
