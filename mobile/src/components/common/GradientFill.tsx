import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme';

interface Props {
  radius: number;
  /** The main action's colours, unless others are given. */
  colors?: readonly [string, string];
}

/** Fills its parent with a diagonal gradient. */
export function GradientFill({ radius, colors }: Props): ReactElement {
  const theme = useTheme();
  return (
    <LinearGradient
      colors={colors ?? theme.colors.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius: radius, pointerEvents: 'none' }]}
    />
  );
}
