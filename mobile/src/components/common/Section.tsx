import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { spacing, themedStyles } from '../../theme';
import { Panel } from './Panel';
import { Text } from './Text';

interface Props {
  title?: string;
  children: ReactNode;
}

/** A titled panel of plain `ListRow`s with lines between them. */
export function Section({ title, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {!!title && (
        <Text role="heading" aria-level={2} variant="badge" tone="muted" style={styles.title}>
          {title}
        </Text>
      )}
      <Panel flush>
        {Children.toArray(children).map((row, index) => (
          <View key={(row as ReactElement).key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Panel>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  title: { textTransform: 'uppercase', letterSpacing: 0.8, paddingLeft: spacing.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
