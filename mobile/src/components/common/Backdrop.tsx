import { memo, useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from '../../theme';

/** Centres, as fractions of the window. */
const DISCS = [
  { x: 0.05, y: 0.02 },
  { x: 1, y: 0.28 },
  { x: 0.05, y: 0.58 },
  { x: 0.98, y: 0.86 },
];

/** The discs fade by gradient, which looks like a blur and costs nothing while scrolling. */
export const Backdrop = memo(function Backdrop() {
  const { glows } = useTheme().colors;
  const { width, height } = useWindowDimensions();
  const id = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.clip]}>
      <Svg width={width} height={height}>
        <Defs>
          {glows.map((color, index) => (
            <RadialGradient key={index} id={`${id}${index}`}>
              <Stop offset={0.1} stopColor={color} />
              <Stop offset={0.7} stopColor={color} stopOpacity={0.22} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {DISCS.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x * width}
            cy={y * height}
            r={(width + height) * 0.22}
            fill={`url(#${id}${index})`}
          />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ clip: { overflow: 'hidden', pointerEvents: 'none' } });
