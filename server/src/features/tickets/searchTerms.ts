import { fold } from '@service-tracking/domain/common/fold';
import { partOfPhone } from '@service-tracking/domain/customers/phone';
import { foldCode } from '@service-tracking/domain/tickets/searchText';
import { and, like, or, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import { Failure } from '../../common/failure';
import type { Db } from '../../persistence/database';
import { customers, tickets } from '../../persistence/schema';
import { readPhone } from '../customers/findCustomer';

/** A ticket is found if either holds. */
export interface SearchTerms {
  ofCustomer: SQL;
  ofTicket: SQL;
}

/** A trigram index finds one or two characters only at the start of a word. */
const SHORT_WORD = /^[a-z0-9]{1,2}$/;
const NOTHING = sql`false`;

function holds(column: AnyColumn, word: string): SQL | undefined {
  const literal = word.replace(/[\\%_]/g, '\\$&');
  return SHORT_WORD.test(word)
    ? or(like(column, `${literal}%`), like(column, `% ${literal}%`))
    : like(column, `%${literal}%`);
}

/** The digits to look for, if the search is a phone number or a part of one. */
async function phoneDigits(db: Db, shopId: string, search: string): Promise<string | null> {
  const typed = partOfPhone(search);
  if (!typed) return null;
  const phone = await readPhone(db, shopId, search);
  return phone instanceof Failure ? typed : phone;
}

/** Null when nothing was typed. A name's words may come in any order. */
export async function searchTerms(
  db: Db,
  shopId: string,
  search: string,
): Promise<SearchTerms | null> {
  if (!fold(search)) return null;
  const words = fold(search).split(' ');
  const digits = await phoneDigits(db, shopId, search);
  const code = foldCode(search);
  const inCustomer = (digits ? [digits] : words).map((word) => holds(customers.search, word));
  return {
    ofCustomer: and(...inCustomer) ?? NOTHING,
    ofTicket: (code && holds(tickets.search, code)) || NOTHING,
  };
}
