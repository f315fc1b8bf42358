import type { Command } from './command';
import { importAddressesCommand } from './importAddresses';
import { listShopsCommand } from './listShops';

export const commands: Command[] = [importAddressesCommand, listShopsCommand];
