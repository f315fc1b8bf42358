import {
  ticketFormSchemas,
  type CorrectTicketRequest,
} from '@service-tracking/domain/tickets/requests';
import type { Ticket } from '@service-tracking/domain/tickets/schemas';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/common';
import { DeviceFields } from '../../components/tickets/form/DeviceFields';
import type { DeviceValues } from '../../components/tickets/form/deviceForm';
import { FormScreen } from '../../components/tickets/form/FormScreen';
import { useMoney } from '../../hooks/useMoney';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useCorrectTicket } from '../../hooks/useTicketChanges';
import type { ScreenProps } from '../../navigation/routes';
import { changedFields } from './changedFields';
import { WithTicket } from './WithTicket';

function valuesOf(ticket: Ticket): DeviceValues {
  const { category, brand, model, fault, accessories } = ticket;
  return {
    ...{ category, brand, model, fault, accessories },
    serial: ticket.serial ?? '',
    condition: ticket.condition ?? '',
    estimate: ticket.estimate ?? '',
    unlockType: ticket.unlockType === 'none' ? 'none' : undefined,
    unlockValue: '',
  };
}

function TicketForm({ ticket, onSaved }: { ticket: Ticket; onSaved: () => void }): ReactElement {
  const { t } = useTranslation('tickets');
  const { locale } = useMoney();
  const correct = useCorrectTicket(ticket.id);
  const [schema] = useState(() => ticketFormSchemas(locale).correct);
  const [opened] = useState(() => valuesOf(ticket));
  const form = useSchemaForm(schema, opened, async (values) => {
    await correct(changedFields<CorrectTicketRequest>(schema.parse(opened), values));
    showToast(t('edit.saved'));
    onSaved();
  });
  return (
    <FormProvider {...form}>
      <FormScreen title={t('edit.ticket')} subtitle={ticket.trackingNo} form={form}>
        <DeviceFields thenFocus={form.thenFocus} />
      </FormScreen>
    </FormProvider>
  );
}

export function EditTicketScreen({ route, navigation }: ScreenProps<'EditTicket'>): ReactElement {
  const { t } = useTranslation('tickets');
  return (
    <WithTicket id={route.params.id} title={t('edit.ticket')}>
      {(ticket) => <TicketForm ticket={ticket} onSaved={navigation.goBack} />}
    </WithTicket>
  );
}
