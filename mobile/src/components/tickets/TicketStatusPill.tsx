import type { TicketStatus } from '@service-tracking/domain/tickets/status';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../common';
import { TICKET_STATUS_LOOKS } from './ticketStatusLook';

export function TicketStatusPill({ status }: { status: TicketStatus }): ReactElement {
  const { t } = useTranslation('tickets');
  return <Pill label={t(`status.${status}`)} {...TICKET_STATUS_LOOKS[status]} />;
}
