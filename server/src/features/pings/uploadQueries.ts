import type { AcceptedPing } from '@service-tracking/domain/pings/checks';
import { preparedQuery, type Db } from '../../persistence/database';
import { CHANGES_CHANNEL, encodeChanges } from '../live/changes';
import type { ShiftRow } from '../shifts/shiftRows';

/** Only the stored health is left out: an upload replaces it or leaves it alone. */
export type UploadShift = Omit<ShiftRow, 'health'> & { newHealth?: ShiftRow['health'] };

const selectShifts = preparedQuery<UploadShift>(
  'select_upload_shifts',
  `select id, shop_id as "shopId", staff_id as "staffId", end_reason as "endReason",
     round(date_part('epoch', started_at) * 1000) as "startedAt",
     round(date_part('epoch', ended_at) * 1000) as "endedAt",
     clock_skew_ms::float8 as "clockSkewMs", ping_count as "pingCount", marker
   from shifts where id = any($1::uuid[])`,
);

export async function readShifts(tx: Db, ids: string[]): Promise<Map<string, UploadShift>> {
  const rows = await selectShifts(tx, [...new Set(ids)]);
  return new Map(rows.map((row) => [row.id, row]));
}

export interface NewPing {
  shiftId: string;
  ping: AcceptedPing;
}

const insertRows = preparedQuery<{ key: string }>(
  'insert_pings',
  `insert into pings (shift_id, id, at, lat, lng, accuracy_m)
   select shift_id, id, to_timestamp(at / 1000), lat, lng, accuracy_m
   from unnest($1::uuid[], $2::uuid[], $3::float8[], $4::float8[], $5::float8[], $6::float8[])
     as sent (shift_id, id, at, lat, lng, accuracy_m)
   on conflict do nothing
   returning shift_id::text || id::text as key`,
);

/** Stores the pings, and gives those that were not there before. */
export async function insertPings(tx: Db, rows: NewPing[]): Promise<Set<AcceptedPing>> {
  if (rows.length === 0) return new Set();
  const column = (name: keyof AcceptedPing): unknown[] => rows.map(({ ping }) => ping[name]);
  const inserted = await insertRows(
    tx,
    rows.map(({ shiftId }) => shiftId),
    ...(['id', 'at', 'lat', 'lng', 'accuracyM'] as const).map(column),
  );

  // Deleting the key leaves a second copy within the same group as a duplicate.
  const keys = new Set(inserted.map(({ key }) => key));
  const stored = rows.filter(({ shiftId, ping }) => keys.delete(shiftId + ping.id));
  return new Set(stored.map(({ ping }) => ping));
}

const updateRows = preparedQuery(
  'update_upload_shifts',
  `with updated as (
     update shifts set
       ping_count = sent.ping_count, marker = sent.marker, health = coalesce(sent.health, shifts.health)
     from unnest($1::uuid[], $2::int[], $3::json[], $4::json[]) as sent (id, ping_count, marker, health)
     where shifts.id = sent.id
   )
   select pg_notify('${CHANGES_CHANNEL}', payload) from unnest($5::text[]) as payload`,
);

/** Saves and announces in one statement, which spares every upload a trip to the database. */
export async function saveShifts(tx: Db, changed: UploadShift[]): Promise<void> {
  if (changed.length === 0) return;
  await updateRows(
    tx,
    changed.map(({ id }) => id),
    changed.map(({ pingCount }) => pingCount),
    changed.map(({ marker }) => marker),
    changed.map(({ newHealth }) => newHealth),
    encodeChanges(
      changed.map(({ shopId, staffId }) => ({ kind: 'technician', shopId, id: staffId })),
    ),
  );
}
