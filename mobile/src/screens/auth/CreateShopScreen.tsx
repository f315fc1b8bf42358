import { mdiStorefrontOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewAccountFields } from '../../components/auth/accountFields';
import { ShopLocaleFields } from '../../components/auth/ShopLocaleFields';
import { Banner, Button, DiscardGuard, FormField, Panel, Screen } from '../../components/common';
import { useCreateShopForm } from '../../hooks/useAuthForms';
import type { ScreenProps } from '../../navigation/routes';
import { layout } from '../../theme';

export function CreateShopScreen({ navigation }: ScreenProps<'CreateShop'>): ReactElement {
  const { t } = useTranslation('auth');
  const form = useCreateShopForm();
  return (
    <Screen
      title={t('createShop.title')}
      onBack={() => navigation.popTo('SignIn')}
      maxWidth={layout.formWidth}
    >
      <Panel role="group" aria-label={t('createShop.shop')}>
        <FormField
          control={form.control}
          name="shopName"
          label={t('fields.shopName')}
          icon={mdiStorefrontOutline}
          autoCapitalize="words"
          {...form.thenFocus('displayName')}
        />
        <ShopLocaleFields control={form.control} />
      </Panel>
      <Panel role="group" aria-label={t('createShop.account')}>
        <NewAccountFields form={form} />
      </Panel>
      {!!form.failure && <Banner accent="red" message={form.failure} />}
      <Button label={t('createShop.submit')} busy={form.busy} onPress={form.submit} />
      <DiscardGuard unsaved={form.unsaved} />
    </Screen>
  );
}
