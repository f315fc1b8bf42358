import { mdiCashMultiple, mdiClockOutline, mdiEarth } from '@mdi/js';
import type { CreateShopRequest } from '@service-tracking/domain/accounts/schemas';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { FormField } from '../common';

interface Props {
  control: Control<CreateShopRequest>;
}

export function ShopLocaleFields({ control }: Props): ReactElement {
  const { t } = useTranslation('auth');
  const code = { control, autoCapitalize: 'characters', autoCorrect: false } as const;
  return (
    <>
      <View style={styles.pair}>
        <View style={styles.half}>
          <FormField {...code} name="country" label={t('fields.country')} icon={mdiEarth} />
        </View>
        <View style={styles.half}>
          <FormField
            {...code}
            name="currency"
            label={t('fields.currency')}
            icon={mdiCashMultiple}
          />
        </View>
      </View>
      <FormField
        {...code}
        autoCapitalize="none"
        name="timeZone"
        label={t('fields.timeZone')}
        hint={t('fields.localeHint')}
        icon={mdiClockOutline}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.md },
  half: { flex: 1 },
});
