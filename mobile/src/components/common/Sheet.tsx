import { mdiClose } from '@mdi/js';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, PanResponder, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing, themedStyles, useIsWide } from '../../theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { ScreenHeader } from './ScreenHeader';

const CLOSING_DRAG = 80;

interface Props {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

function useDragToClose(onClose: () => void) {
  const [offset] = useState(() => new Animated.Value(0));
  const { panHandlers } = useMemo(() => {
    const settle = (): void =>
      Animated.spring(offset, { toValue: 0, useNativeDriver: false }).start();
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
      onPanResponderTerminate: settle,
      onPanResponderRelease(_, { dy }) {
        if (dy > CLOSING_DRAG) onClose();
        settle();
      },
    });
  }, [offset, onClose]);
  return { offset, panHandlers };
}

/** A modal sheet: at the bottom of a phone, and in the middle of a wide window. */
export function Sheet({ visible, title, subtitle, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useIsWide();
  const { offset, panHandlers } = useDragToClose(onClose);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  return (
    <Overlay visible={visible} label={title} align={wide ? 'center' : 'flex-end'} onClose={onClose}>
      <Animated.View
        style={[styles.sheet, wide && styles.centred, { transform: [{ translateY: offset }] }]}
      >
        <View {...(!wide && panHandlers)} style={styles.grip}>
          {!wide && <View style={styles.handle} />}
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            actions={<IconButton icon={mdiClose} label={t('close')} onPress={onClose} />}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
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
  grip: { userSelect: 'none' },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.fieldBorder,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
}));
