import type { RouteCases } from './routeCase';

const cases: RouteCases = {
  'GET /shifts/:id/trail': {
    allowed: ['admin', 'technician'],
    namesRecord: true,
    async request({ technician }) {
      const { id } = await technician.startShift();
      return { path: `/shifts/${id}/trail` };
    },
  },
};
export default cases;
