import type { Command } from './command';
import { importAddressesCommand } from './importAddresses';
import { listShopsCommand } from './listShops';
import { resetPasswordCommand } from './resetPassword';
import { setPlanCommand } from './setPlan';

export const commands: Command[] = [
  importAddressesCommand,
  listShopsCommand,
  setPlanCommand,
  resetPasswordCommand,
];
