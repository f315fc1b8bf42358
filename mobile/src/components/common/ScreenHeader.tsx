import { mdiChevronLeft } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Adds a back button, and makes the title a detail screen's. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader(props: ScreenHeaderProps): ReactElement {
  const { title, subtitle, onBack, actions } = props;
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={mdiChevronLeft} label={t('back')} onPress={onBack} />}
      <View style={styles.titles}>
        <Text role="heading" variant={onBack ? 'heading' : 'title'} numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 68,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
});
