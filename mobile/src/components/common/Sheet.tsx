import { mdiClose } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing, themedStyles, useIsWide } from '../../theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { ScreenHeader } from './ScreenHeader';

interface Props {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal sheet: at the bottom of a phone, and in the middle of a wide window. */
export function Sheet({ visible, title, subtitle, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useIsWide();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  return (
    <Overlay visible={visible} label={title} align={wide ? 'center' : 'flex-end'} onClose={onClose}>
      <View style={[styles.sheet, wide && styles.centred]}>
        {!wide && <View style={styles.handle} />}
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          actions={<IconButton icon={mdiClose} label={t('close')} onPress={onClose} />}
        />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  sheet: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.panelBorder,
    backgroundColor: colors.sheet,
  },
  centred: { borderRadius: radius.sheet, borderWidth: 1, marginBottom: spacing.xl },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.fieldBorder,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
}));
