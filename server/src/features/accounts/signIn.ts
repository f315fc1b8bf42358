import type { Session, SignInRequest } from '@service-tracking/domain/accounts/schemas';
import { eq } from 'drizzle-orm';
import { Failure, type Outcome } from '../../common/failure';
import { staff, users } from '../../persistence/schema';
import type { Services } from '../services';
import { limitGuesses } from '../throttling/guesses';
import { isPasswordRight } from './passwords';
import { openSession } from './sessions';

const WRONG_CREDENTIALS = new Failure(
  'unauthenticated',
  'wrong_credentials',
  'The e-mail or the password is wrong',
);

export async function signIn(
  services: Services,
  { email, password }: SignInRequest,
  address: string,
): Outcome<Session> {
  const staffId = await limitGuesses(services, { address, account: email }, async () => {
    const [account] = await services.db
      .select({ staffId: staff.id, passwordHash: users.passwordHash })
      .from(users)
      .innerJoin(staff, eq(staff.userId, users.id))
      .where(eq(users.email, email));
    const isRight = await isPasswordRight(password, account?.passwordHash);
    return account && isRight ? account.staffId : WRONG_CREDENTIALS;
  });
  return staffId instanceof Failure ? staffId : openSession(services, services.db, staffId);
}
