import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing, themedStyles } from '../../theme';
import { Legend } from './Legend';

const WIDTH = 384;

/** How far into the map the panel reaches. */
export const SIDE_PANEL_REACH = spacing.md + WIDTH;

/** Takes the sheet's place on a wide screen. */
export function SidePanel({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, left } = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { top, left }]}>
      <View style={styles.content}>{children}</View>
      <Legend style={styles.legend} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panel: {
    position: 'absolute',
    zIndex: 2,
    bottom: 0,
    width: WIDTH,
    margin: spacing.md,
    overflow: 'hidden',
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.panelBorder,
    backgroundColor: colors.sheet,
    boxShadow: `0 4px 20px ${colors.shadow}`,
  },
  content: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
