import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';
import { ShiftPanel } from '../../components/shift/ShiftPanel';
import { ArrivalOffer } from '../../components/trail/ArrivalOffer';
import { useIdentity } from '../../hooks/useIdentity';

export function JobsScreen(): ReactElement {
  const { t } = useTranslation();
  const { shop } = useIdentity();
  return (
    <Screen title={t('tabs.jobs')} subtitle={shop.name}>
      <ArrivalOffer />
      <ShiftPanel />
    </Screen>
  );
}
