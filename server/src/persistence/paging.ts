import type { Page } from '@service-tracking/domain/common/fields';
import { toIso } from '@service-tracking/domain/common/time';
import { asc, desc, sql, type AnyColumn, type SQL } from 'drizzle-orm';

interface PageRequest {
  cursor?: { time: number; id: string };
  limit: number;
}

export interface Paging {
  where: SQL | undefined;
  orderBy: SQL[];
  /** One more than the page holds, to learn whether another follows. */
  limit: number;
  toPage: <Item extends { id: string }>(
    items: Item[],
    timeOf: (item: Item) => string,
  ) => Page<Item>;
}

/** Pages by time and id, so that a page costs the same however deep it lies. */
export function pageByTime(
  timeColumn: AnyColumn,
  idColumn: AnyColumn,
  direction: 'earliest first' | 'latest first',
  { cursor, limit }: PageRequest,
): Paging {
  const [order, beyond] = direction === 'earliest first' ? [asc, sql`>`] : [desc, sql`<`];
  return {
    where:
      cursor && sql`(${timeColumn}, ${idColumn}) ${beyond} (${toIso(cursor.time)}, ${cursor.id})`,
    orderBy: [order(timeColumn), order(idColumn)],
    limit: limit + 1,
    toPage(items, timeOf) {
      const last = items.length > limit ? items[limit - 1] : undefined;
      const nextCursor = last ? `${Date.parse(timeOf(last))}_${last.id}` : null;
      return { items: items.slice(0, limit), nextCursor };
    },
  };
}
