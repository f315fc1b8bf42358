import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme, type AccentName } from '../../theme';
import { Icon, type IconPath } from './Icon';

interface Props {
  icon: IconPath;
  accent?: AccentName;
  size?: number;
}

export function IconTile({ icon, accent = 'blue', size = 42 }: Props): ReactElement {
  const { tint, text } = useTheme().accents[accent];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 3,
        backgroundColor: tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} size={Math.round(size * 0.52)} color={text} />
    </View>
  );
}
