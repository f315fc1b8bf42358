import { EVERY_ROLE, type RouteCases } from './routeCase';

const cases: RouteCases = {
  'GET /shop': { allowed: EVERY_ROLE },
  'PATCH /shop': { allowed: ['admin'], request: async () => ({ body: { name: 'Mill Lane' } }) },
  'POST /billing/purchase': { allowed: ['admin'] },
};
export default cases;
