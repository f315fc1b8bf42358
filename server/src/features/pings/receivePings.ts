import { MINUTE, toIso } from '@service-tracking/domain/common/time';
import { checkPing, idAsSent, type AcceptedPing } from '@service-tracking/domain/pings/checks';
import type {
  PingReceipt,
  PingRefusal,
  PingResult,
  PingUpload,
} from '@service-tracking/domain/pings/schemas';
import { advanceMarker } from '@service-tracking/domain/positions/marker';
import { clockCorrectionMs, clockSkewMs } from '@service-tracking/domain/shifts/clock';
import { MAX_PINGS_PER_SHIFT } from '@service-tracking/domain/shifts/limits';
import { Failure, notFound, tooFast, type Outcome } from '../../common/failure';
import { inGroups } from '../../common/inGroups';
import { inTransaction, type Db } from '../../persistence/database';
import type { Caller } from '../accounts/caller';
import { perServer, type Services } from '../services';
import { toShift } from '../shifts/shiftRows';
import { lockAndCountUploads } from '../shifts/technicianLock';
import {
  insertPings,
  readShifts,
  saveShifts,
  type NewPing,
  type UploadShift,
} from './uploadQueries';

const MAX_UPLOADS_PER_COMMIT = 256;

interface Upload extends PingUpload {
  staffId: string;
  receivedAt: number;
}

interface CheckedUpload {
  upload: Upload;
  shift: UploadShift;
  verdicts: (AcceptedPing | PingRefusal)[];
}

const isAccepted = (verdict: AcceptedPing | PingRefusal): verdict is AcceptedPing =>
  typeof verdict !== 'string';

/** Locks the senders, and gives the uploads that are past their sender's limit for this minute. */
async function findExcess(
  tx: Db,
  uploads: Upload[],
  limit: number,
  now: number,
): Promise<Set<Upload>> {
  const sent = new Map<string, number>();
  for (const { staffId } of uploads) sent.set(staffId, (sent.get(staffId) ?? 0) + 1);
  const totals = await lockAndCountUploads(tx, sent, now);

  const excess = new Set<Upload>();
  for (const upload of uploads.toReversed()) {
    const total = totals.get(upload.staffId) ?? 0;
    totals.set(upload.staffId, total - 1);
    if (total > limit) excess.add(upload);
  }
  return excess;
}

function checkUpload(upload: Upload, shift: UploadShift): CheckedUpload {
  const now = upload.receivedAt;
  const correctionMs = clockCorrectionMs(clockSkewMs(upload.sentAt, now), shift.clockSkewMs);
  const context = { now, correctionMs, shift };

  const verdicts = upload.pings.map((sent) => {
    const verdict = checkPing(sent, context);
    if (!isAccepted(verdict)) return verdict;
    if (shift.pingCount >= MAX_PINGS_PER_SHIFT) return 'shift_full';
    shift.pingCount += 1;
    return verdict;
  });
  return { upload, shift, verdicts };
}

function acceptedPings({ shift, verdicts }: CheckedUpload): NewPing[] {
  return verdicts.filter(isAccepted).map((ping) => ({ shiftId: shift.id, ping }));
}

/** Moves the shift's marker and health on, and tells whether anything changed. */
function updateShift(
  { upload, shift, verdicts }: CheckedUpload,
  stored: Set<AcceptedPing>,
): boolean {
  const accepted = verdicts.filter(isAccepted);
  const fresh = accepted.filter((ping) => stored.has(ping));
  shift.pingCount -= accepted.length - fresh.length;
  shift.marker = advanceMarker(shift.marker, fresh);

  // What a phone says of itself off shift is nobody's business.
  const health = toShift(shift, upload.receivedAt).endedAt === null ? upload.health : undefined;
  if (health) shift.newHealth = { ...health, at: toIso(upload.receivedAt) };
  return fresh.length > 0 || health !== undefined;
}

function receiptFor(
  { upload, shift, verdicts }: CheckedUpload,
  stored: Set<AcceptedPing>,
): PingReceipt {
  const results = verdicts.map((verdict, index): PingResult => {
    const id = idAsSent(upload.pings[index]);
    if (!isAccepted(verdict)) return { id, outcome: 'refused', reason: verdict };
    return { id, outcome: stored.has(verdict) ? 'stored' : 'duplicate' };
  });
  return { results, shift: toShift(shift, upload.receivedAt) };
}

/** An upload's way, in order: rate, owner, clock, range, shift bounds, duplicates, marker. */
async function storeUploads(
  services: Services,
  tx: Db,
  uploads: Upload[],
): Promise<(PingReceipt | Failure)[]> {
  const now = services.clock.now();
  const limit = services.settings.PING_REQUESTS_PER_MINUTE;
  const excess = await findExcess(tx, uploads, limit, now);
  const shifts = await readShifts(
    tx,
    uploads.map(({ shiftId }) => shiftId),
  );

  const outcomes = uploads.map((upload) => {
    if (excess.has(upload))
      return tooFast(`At most ${limit} uploads a minute`, MINUTE - (now % MINUTE));
    const shift = shifts.get(upload.shiftId);
    return shift?.staffId === upload.staffId ? checkUpload(upload, shift) : notFound('shift');
  });
  const checked = outcomes.filter(
    (outcome): outcome is CheckedUpload => !(outcome instanceof Failure),
  );

  const stored = await insertPings(tx, checked.flatMap(acceptedPings));
  const changed = new Set<UploadShift>();
  for (const upload of checked) if (updateShift(upload, stored)) changed.add(upload.shift);
  await saveShifts(tx, [...changed]);

  return outcomes.map((outcome) =>
    outcome instanceof Failure ? outcome : receiptFor(outcome, stored),
  );
}

const groupCommit = perServer((services) =>
  inGroups(MAX_UPLOADS_PER_COMMIT, (uploads: Upload[]) =>
    inTransaction(services.db, (tx) => storeUploads(services, tx, uploads)),
  ),
);

/** Resolves after the commit: a receipt means that the pings are on disk. */
export function receivePings(
  services: Services,
  caller: Caller,
  upload: PingUpload,
): Outcome<PingReceipt> {
  return groupCommit(services)({
    ...upload,
    staffId: caller.staffId,
    receivedAt: services.clock.now(),
  });
}
