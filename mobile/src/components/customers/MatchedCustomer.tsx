import { mdiPencilOutline } from '@mdi/js';
import type { Customer } from '@service-tracking/domain/customers/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, IconButton, ListRow } from '../common';
import { CorrectCustomerSheet } from './CorrectCustomerSheet';

interface Props {
  customer: Customer;
  onCorrected: (customer: Customer) => void;
}

export function MatchedCustomer({ customer, onCorrected }: Props): ReactElement {
  const { t } = useTranslation('customers');
  const [editing, setEditing] = useState(false);
  return (
    <>
      <ListRow
        testID="matched-customer"
        leading={<Avatar name={customer.name} accent="green" />}
        title={customer.name}
        subtitle={customer.email ?? undefined}
        trailing={
          <IconButton
            variant="bare"
            icon={mdiPencilOutline}
            label={t('correct')}
            onPress={() => setEditing(true)}
          />
        }
      />
      <CorrectCustomerSheet
        customer={customer}
        visible={editing}
        onClose={() => setEditing(false)}
        onSaved={onCorrected}
      />
    </>
  );
}
