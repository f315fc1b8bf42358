import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { spacing } from '../../theme';

/** Takes the place of content that is on its way. */
export function Spinner(): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator size={32} aria-label={t('loading')} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: spacing.xxl } });
