import { MINUTE } from '@service-tracking/domain/common/time';
import { Failure, type Outcome } from '../../common/failure';
import type { Services } from '../services';
import { refuseIfSpent, spend, type Limit } from './throttle';

const wrongGuesses = {
  windowMs: 15 * MINUTE,
  message: 'Too many failed attempts. Try again later',
};

// The strict limit is for one address, so that a stranger cannot cheaply lock an owner out.
const PER_TARGET_AND_ADDRESS: Limit = { name: 'guesses', max: 10, ...wrongGuesses };
const PER_ADDRESS: Limit = { name: 'guesses by address', max: 100, ...wrongGuesses };
const PER_ACCOUNT: Limit = { name: 'guesses at account', max: 100, ...wrongGuesses };

interface Guesser {
  address: string;
  /** Whose secret is being tried. A code that belongs to nobody in particular has none. */
  account?: string;
}

/** Runs a check of a password or code. Only its failures count toward the limits. */
export async function limitGuesses<Value>(
  { db, clock }: Services,
  { address, account }: Guesser,
  check: () => Outcome<Value>,
): Outcome<Value> {
  const limits: [Limit, string][] = [
    [PER_TARGET_AND_ADDRESS, `${address} ${account ?? ''}`],
    [PER_ADDRESS, address],
  ];
  if (account) limits.push([PER_ACCOUNT, account]);

  const onEachLimit = async (apply: typeof spend): Promise<Failure | undefined> => {
    const refusals = limits.map(([limit, subject]) => apply(db, limit, subject, clock.now()));
    return (await Promise.all(refusals)).find((refusal) => refusal !== null);
  };

  const refusal = await onEachLimit(refuseIfSpent);
  if (refusal) return refusal;

  // Looked at again afterwards, or a burst of parallel guesses would all get their answer.
  const outcome = await check();
  return (await onEachLimit(outcome instanceof Failure ? spend : refuseIfSpent)) ?? outcome;
}
