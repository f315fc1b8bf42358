import { slipTermsSchema } from '@service-tracking/domain/shops/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormField, Panel } from '../../components/common';
import { FormEnd } from '../../components/settings/FormEnd';
import { ShopScreen, type ShopContentProps } from '../../components/settings/ShopScreen';
import { useShopForm } from '../../hooks/useShopForm';

function TermsForm({ shop, onSaved }: ShopContentProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const form = useShopForm(slipTermsSchema, shop, onSaved);
  return (
    <>
      <Panel>
        <FormField
          control={form.control}
          name="slipTerms"
          label={t('terms.label')}
          hint={t('terms.hint')}
          multiline
          style={styles.terms}
        />
      </Panel>
      <FormEnd form={form} label={t('common:save')} />
    </>
  );
}

export function SlipTermsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return <ShopScreen title={t('terms.title')} content={TermsForm} />;
}

const styles = StyleSheet.create({ terms: { minHeight: 240 } });
