import { createTicket } from '../support/testTickets';
import type { RouteCases } from './routeCase';

const cases: RouteCases = {
  'POST /tickets/:id/notify': {
    allowed: ['admin', 'counter'],
    namesRecord: true,
    request: async ({ admin }) => ({ path: `/tickets/${(await createTicket(admin)).id}/notify` }),
  },
};
export default cases;
