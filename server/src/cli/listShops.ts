import { shops } from '../persistence/schema';
import type { Command } from './command';

export const listShopsCommand: Command = {
  name: 'list-shops',
  parameters: [],
  summary: 'List every shop with its id and plan',
  async run({ db }, _, terminal) {
    for (const { id, plan, name } of await db.select().from(shops).orderBy(shops.createdAt)) {
      // Quoted, so that a name cannot pass for another line or steer the terminal.
      terminal.print(`${id}  ${plan.padEnd(7)}  ${JSON.stringify(name)}`);
    }
  },
};
