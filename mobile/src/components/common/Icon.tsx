import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';

/** A Material Community icon: `import { mdiMapOutline } from '@mdi/js'`. */
export type IconPath = string;

interface Props {
  icon: IconPath;
  size?: number;
  color?: string;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ icon, size = 20, color }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={icon} fill={color ?? colors.muted} />
      </Svg>
    </View>
  );
}
