import type { RouteCases } from './routeCase';

const files = import.meta.glob<RouteCases>(['./*.ts', '!./index.ts', '!./routeCase.ts'], {
  eager: true,
  import: 'default',
});

/** A working request for every route of the API, from one file for each feature. */
export const routeCases: RouteCases = Object.assign({}, ...Object.values(files));
