import {
  mdiEyeOffOutline,
  mdiEyeOutline,
  mdiLockOpenVariantOutline,
  mdiLockOutline,
  mdiLockPattern,
} from '@mdi/js';
import type { Ticket } from '@service-tracking/domain/tickets/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useReveal } from '../../../hooks/useReveal';
import { spacing } from '../../../theme';
import { errorText } from '../../../utils/errorText';
import { Banner, Button, ListRow, Text } from '../../common';
import { PatternPicture } from '../../pattern/PatternPicture';

const ICONS = { none: mdiLockOpenVariantOutline, pin: mdiLockOutline, pattern: mdiLockPattern };

export function UnlockCodeRow({
  ticket,
  mayReveal,
}: {
  ticket: Ticket;
  mayReveal: boolean;
}): ReactElement {
  const { t } = useTranslation('tickets');
  const online = useIsOnline();
  const { code, busy, error, reveal, hide } = useReveal(ticket.id);
  const type = ticket.unlockType;
  const row = { plain: true, icon: ICONS[type], title: t(`unlock.types.${type}`) };

  if (type === 'none') return <ListRow {...row} accent="grey" />;
  if (!mayReveal) return <ListRow {...row} accent="amber" subtitle={t('unlock.counterOnly')} />;
  return (
    <>
      <ListRow
        {...row}
        accent="amber"
        subtitle={t(code ? 'unlock.hidesSoon' : 'unlock.logged')}
        trailing={
          <Button
            compact
            variant="secondary"
            icon={code ? mdiEyeOffOutline : mdiEyeOutline}
            label={t(code ? 'unlock.hide' : 'unlock.reveal')}
            busy={busy}
            disabled={!online && !code}
            onPress={code ? hide : reveal}
          />
        }
      />
      <View aria-live="polite">
        {code && (
          <View style={[styles.result, styles.code]}>
            {code.unlockType === 'pattern' ? (
              <PatternPicture pattern={code.unlockValue} size={210} />
            ) : (
              <Text variant="display" centered style={styles.pin}>
                {code.unlockValue}
              </Text>
            )}
          </View>
        )}
        {error !== undefined && (
          <View style={styles.result}>
            <Banner accent="red" message={errorText(error)} />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  result: { paddingHorizontal: 14, paddingBottom: spacing.lg },
  code: { alignItems: 'center' },
  // Tells 0 from O, and l from I.
  pin: {
    maxWidth: '100%',
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    letterSpacing: 3,
  },
});
