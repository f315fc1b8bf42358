import { MINUTE } from '@service-tracking/domain/common/time';
import { preparedQuery, type Db } from '../../persistence/database';

// Locked in the order of their ids, so that two processes cannot wait for each other.
const lockRows = preparedQuery<{ staffId: string; uploads: number }>(
  'lock_technicians',
  `insert into technician_locks as locks (staff_id, revision, minute, uploads)
   select staff.id, 1, $3, asked.uploads
   from unnest($1::uuid[], $2::int[]) as asked (staff_id, uploads)
   join staff on staff.id = asked.staff_id
   order by staff.id
   on conflict (staff_id) do update set
     revision = locks.revision + 1,
     minute = excluded.minute,
     uploads = excluded.uploads + case when locks.minute = excluded.minute then locks.uploads else 0 end
   returning staff_id as "staffId", uploads`,
);

/**
 * Takes the lock under which a technician's shifts and pings change, and raises their revision.
 * The same write counts their uploads, and gives each one's total for this minute.
 */
export async function lockAndCountUploads(
  tx: Db,
  uploadsByStaff: Map<string, number>,
  now: number,
): Promise<Map<string, number>> {
  const minute = Math.floor(now / MINUTE);
  const rows = await lockRows(tx, [...uploadsByStaff.keys()], [...uploadsByStaff.values()], minute);
  return new Map(rows.map(({ staffId, uploads }) => [staffId, uploads]));
}

export async function lockTechnician(tx: Db, staffId: string, now: number): Promise<void> {
  await lockAndCountUploads(tx, new Map([[staffId, 0]]), now);
}
