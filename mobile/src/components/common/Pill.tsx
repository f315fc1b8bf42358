import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme, type AccentName } from '../../theme';
import { Icon, type IconPath } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  accent?: AccentName;
  icon?: IconPath;
}

/** A status that is read, not pressed. */
export function Pill({ label, accent = 'blue', icon }: Props): ReactElement {
  const { tint, text } = useTheme().accents[accent];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      {!!icon && <Icon icon={icon} size={14} color={text} />}
      <Text variant="badge" tone={accent} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
