import { backupCommand, restoreCommand, restoreWithoutCodesCommand } from './backup';
import type { Command } from './command';
import { forgetUnlockCodesCommand } from './forgetUnlockCodes';
import { importAddressesCommand } from './importAddresses';
import { listShopsCommand } from './listShops';
import { resetPasswordCommand } from './resetPassword';
import { setPlanCommand } from './setPlan';

export const commands: Command[] = [
  importAddressesCommand,
  listShopsCommand,
  setPlanCommand,
  resetPasswordCommand,
  backupCommand,
  restoreCommand,
  restoreWithoutCodesCommand,
  forgetUnlockCodesCommand,
];
