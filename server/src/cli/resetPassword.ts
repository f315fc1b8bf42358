import { email } from '@service-tracking/domain/common/fields';
import { eq } from 'drizzle-orm';
import { findAccount } from '../features/accounts/account';
import { issueResetCode } from '../features/accounts/resetCodes';
import { OperatorError } from '../operatorError';
import { users } from '../persistence/schema';
import type { Command } from './command';

export const resetPasswordCommand: Command = {
  name: 'reset-password',
  parameters: ['EMAIL'],
  summary: 'Print a one-time code with which someone can choose a new password',
  async run({ db, clock }, [typed], terminal) {
    const address = email.safeParse(typed).data;
    const account = address && (await findAccount(db, eq(users.email, address)));
    if (!account) throw new OperatorError(`No account has the e-mail "${typed}".`);

    const { code, expiresAt } = await issueResetCode(db, account.id, clock.now());
    terminal.print(code);
    terminal.print(
      `${account.email} enters this under "Forgot password?" in the app. It works once, until ${expiresAt}.`,
    );
  },
};
