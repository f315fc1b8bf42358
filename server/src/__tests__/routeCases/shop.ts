import { EVERY_ROLE, type RouteCases } from './routeCase';

const cases: RouteCases = {
  'GET /shop': { allowed: EVERY_ROLE },
  'POST /billing/purchase': { allowed: ['admin'] },
};
export default cases;
