import type { ReactElement, ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { typography, useTheme, type AccentName } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: 'muted' | AccentName;
  centered?: boolean;
  children: ReactNode;
}

export function Text({
  variant = 'body',
  tone,
  centered,
  style,
  ...rest
}: TextProps): ReactElement {
  const { colors, accents } = useTheme();
  const color = tone === 'muted' ? colors.muted : tone ? accents[tone].text : colors.text;
  return (
    <PaperText
      {...rest}
      style={[typography[variant], { color }, centered && { textAlign: 'center' }, style]}
    />
  );
}
