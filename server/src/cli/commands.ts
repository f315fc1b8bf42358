import type { Command } from './command';
import { listShopsCommand } from './listShops';

export const commands: Command[] = [listShopsCommand];
