import { mdiAccountGroupOutline, mdiStorefrontOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, ListRow, Pill, Screen, Section, Text } from '../../components/common';
import { ROLE_LOOKS } from '../../components/staff/roleLooks';
import { useIdentity } from '../../hooks/useIdentity';
import { spacing } from '../../theme';
import { SignOutButton } from './SignOutButton';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common', 'staff']);
  const navigation = useNavigation();
  const { staff, shop, email } = useIdentity();
  return (
    <Screen>
      <View style={styles.profile}>
        <Avatar name={staff.displayName} size={80} />
        <View style={styles.names}>
          <Text role="heading" variant="title" centered>
            {staff.displayName}
          </Text>
          <Text tone="muted" centered>
            {email}
          </Text>
        </View>
        <Pill label={t(`common:roles.${staff.role}`)} {...ROLE_LOOKS[staff.role]} />
      </View>
      <Section title={t('account.shop')}>
        <ListRow
          plain
          icon={mdiStorefrontOutline}
          title={shop.name}
          subtitle={[shop.country, shop.currency, shop.timeZone].join(' · ')}
        />
        {staff.role === 'admin' && (
          <ListRow
            plain
            icon={mdiAccountGroupOutline}
            accent="green"
            title={t('staff:title')}
            subtitle={t('staff:summary')}
            onPress={() => navigation.navigate('Staff')}
          />
        )}
      </Section>
      <SignOutButton />
      <Text variant="caption" tone="muted" centered>
        {t('account.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.xxl },
  names: { alignSelf: 'stretch' },
});
