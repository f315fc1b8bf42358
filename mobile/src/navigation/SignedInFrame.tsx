import { mdiCloudOffOutline } from '@mdi/js';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlanPrompt } from '../components/billing/PlanPrompt';
import { Banner } from '../components/common';
import { NotSynced } from '../components/outbox/NotSynced';
import { RoleChangeNotice } from '../components/shift/RoleChangeNotice';
import { SharingBanner } from '../components/shift/SharingBanner';
import { LinkedTicketsAhead } from '../components/tickets/LinkedTicketsAhead';
import { useIdentity } from '../hooks/useIdentity';
import { useIdentityRefresh } from '../hooks/useIdentityRefresh';
import { useIsOnline } from '../hooks/useIsOnline';
import { useJobStream } from '../hooks/useJobStream';
import { useOutboxReplay } from '../hooks/useOutboxReplay';

/** What stands above every signed-in screen. */
export function SignedInFrame({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { role } = useIdentity().staff;
  const online = useIsOnline();
  useIdentityRefresh();
  useJobStream();
  useOutboxReplay();

  // Whichever comes first keeps clear of the status bar: the banners, or else the screen.
  const insets = useSafeAreaInsets();
  const [hasBanner, setHasBanner] = useState(false);
  const screenInsets = useMemo(
    () => (hasBanner ? { ...insets, top: 0 } : insets),
    [hasBanner, insets],
  );

  return (
    <>
      <View
        style={hasBanner && { marginTop: insets.top }}
        onLayout={({ nativeEvent }) => setHasBanner(nativeEvent.layout.height > 0)}
      >
        <SharingBanner />
        <RoleChangeNotice />
        <NotSynced />
        {!online && (
          <Banner strip accent="amber" icon={mdiCloudOffOutline} message={t('offline')} />
        )}
      </View>
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      <PlanPrompt />
      {role === 'technician' && <LinkedTicketsAhead />}
    </>
  );
}
