import { deviceName } from '@service-tracking/domain/tickets/describe';
import type { TicketSummary } from '@service-tracking/domain/tickets/schemas';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ListRow, Text } from '../common';
import { categoryIcon } from './categories';
import { TICKET_STATUS_LOOKS } from './ticketStatusLook';
import { TicketStatusPill } from './TicketStatusPill';
import { useTicketAge } from './useTicketAge';

interface Props {
  ticket: TicketSummary;
  onOpen: (id: string) => void;
}

export const TicketRow = memo(function TicketRow({ ticket, onOpen }: Props) {
  const age = useTicketAge(ticket);
  return (
    <ListRow
      testID="ticket-row"
      icon={categoryIcon(ticket.category)}
      accent={TICKET_STATUS_LOOKS[ticket.status].accent}
      title={ticket.customer.name}
      subtitle={deviceName(ticket)}
      onPress={() => onOpen(ticket.id)}
      trailing={
        <View style={styles.state}>
          <TicketStatusPill status={ticket.status} />
          <Text variant="caption" tone="muted" style={styles.age}>
            {age}
          </Text>
        </View>
      }
    >
      <Text variant="badge" tone="blue" style={styles.number}>
        {ticket.trackingNo}
      </Text>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  state: { alignItems: 'flex-end', gap: spacing.xs, maxWidth: '46%' },
  age: { paddingRight: spacing.xs },
  number: { letterSpacing: 0.8, marginTop: 2 },
});
