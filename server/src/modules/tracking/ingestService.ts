import type { ServerContext } from '../../context.ts';
import { runTransaction, type Transaction } from '../../db/client.ts';
import type { PositionRow } from '../../db/schema/positions.ts';
import { getCompanyAudience, publishEvents } from '../../lib/events.ts';
import { applyGeofences } from '../dispatch/geofenceService.ts';
import {
  resolveHeartbeat,
  validateFix,
  type DiscardReason,
  type Fix,
  type ReportedFix,
} from './fixRules.ts';
import {
  findLatestFixes,
  insertPositions,
  lockReportingVehicles,
  type ReportingVehicle,
} from './positionQueries.ts';
import type { IngestResult, TrackerFix } from './schemas.ts';
import { getPhoneDiscardReason } from './senderRules.ts';

export type IngestRequest =
  | { source: 'tracker'; companyId: string; fixes: TrackerFix[] }
  | {
      source: 'phone';
      companyId: string;
      driverId: string;
      vehicleId: string;
      fixes: ReportedFix[];
    };

/** A fix whose sender may report for `vehicle`. `discard` records the outcome for its request. */
interface Submission {
  reported: ReportedFix;
  vehicle: ReportingVehicle;
  discard: (reason: DiscardReason) => void;
}

type VehicleFinder = (request: IngestRequest, index: number) => ReportingVehicle | DiscardReason;

function listDistinct(values: string[]): string[] {
  return [...new Set(values)];
}

async function lockSenders(
  tx: Transaction,
  requests: readonly IngestRequest[],
): Promise<VehicleFinder> {
  const lockedVehicles = await lockReportingVehicles(tx, {
    companyIds: listDistinct(requests.map((request) => request.companyId)),
    trackerIds: listDistinct(
      requests.flatMap((request) =>
        request.source === 'tracker' ? request.fixes.map((fix) => fix.trackerId) : [],
      ),
    ),
    vehicleIds: requests.flatMap((request) =>
      request.source === 'phone' ? request.vehicleId : [],
    ),
  });
  const vehiclesById = new Map(lockedVehicles.map((vehicle) => [vehicle.id, vehicle]));
  const vehiclesByTracker = new Map(
    lockedVehicles
      .filter((vehicle) => vehicle.trackerId !== null)
      .map((vehicle) => [`${vehicle.companyId}:${vehicle.trackerId}`, vehicle]),
  );

  return (request, index) => {
    if (request.source === 'tracker') {
      const trackerKey = `${request.companyId}:${request.fixes[index]?.trackerId}`;
      return vehiclesByTracker.get(trackerKey) ?? 'unknown_tracker';
    }
    const vehicle = vehiclesById.get(request.vehicleId);
    if (vehicle === undefined) return 'not_assigned';
    return getPhoneDiscardReason(vehicle, request.driverId) ?? vehicle;
  };
}

/** Each result starts with all its fixes stored, and is corrected as they are discarded. */
function matchSubmissions(
  requests: readonly IngestRequest[],
  findVehicle: VehicleFinder,
): { submissions: Submission[]; results: IngestResult[] } {
  const submissions: Submission[] = [];
  const results = requests.map((request) => {
    const result: IngestResult = { storedCount: request.fixes.length, discardedItems: [] };
    for (const [index, reported] of request.fixes.entries()) {
      const discard = (reason: DiscardReason): void => {
        result.storedCount--;
        result.discardedItems.push({ index, reason });
      };
      const vehicle = findVehicle(request, index);
      if (typeof vehicle === 'string') discard(vehicle);
      else submissions.push({ reported, vehicle, discard });
    }
    return result;
  });
  return { submissions, results };
}

/** Stores the submissions that `getFix` accepts, and returns their rows. */
async function storeSubmissions(
  tx: Transaction,
  submissions: Submission[],
  getFix: (submission: Submission) => Fix | DiscardReason,
): Promise<PositionRow[]> {
  const accepted: Submission[] = [];
  const rows: PositionRow[] = [];
  for (const submission of submissions) {
    const fix = getFix(submission);
    if (typeof fix === 'string') {
      submission.discard(fix);
      continue;
    }
    const { id: vehicleId, trackerId } = submission.vehicle;
    accepted.push(submission);
    rows.push({ vehicleId, trackerId, source: trackerId === null ? 'phone' : 'tracker', ...fix });
  }
  if (rows.length === 0) return [];

  const duplicateIndexes = new Set(await insertPositions(tx, rows));
  for (const index of duplicateIndexes) accepted[index]?.discard('duplicate');
  return rows.filter((_row, index) => !duplicateIndexes.has(index));
}

async function storeHeartbeats(
  tx: Transaction,
  heartbeats: Submission[],
  now: Date,
): Promise<PositionRow[]> {
  if (heartbeats.length === 0) return [];
  const vehicleIds = heartbeats.map(({ vehicle }) => vehicle.id);
  const latestFixes = await findLatestFixes(tx, vehicleIds);
  return storeSubmissions(tx, heartbeats, ({ reported, vehicle }) =>
    resolveHeartbeat(reported, latestFixes.get(vehicle.id), now),
  );
}

function isHeartbeat({ reported }: Submission): boolean {
  return reported.allowsHeartbeat === true && reported.lat == null && reported.lng == null;
}

function publishPositionEvents(tx: Transaction, requests: IngestRequest[]): Promise<void> {
  const companyIds = listDistinct(requests.map((request) => request.companyId));
  return publishEvents(
    tx,
    ...companyIds.map((companyId) => ({
      event: { topic: 'positions' as const },
      audiences: [getCompanyAudience(companyId, 'dispatch')],
    })),
  );
}

/** Validates and stores the fixes of every source, and applies geofences, in one transaction. */
export function ingestFixes(
  { db, getNow }: ServerContext,
  requests: readonly IngestRequest[],
): Promise<IngestResult[]> {
  return runTransaction(db, async (tx) => {
    const findVehicle = await lockSenders(tx, requests);
    const now = getNow();

    const { submissions, results } = matchSubmissions(requests, findVehicle);
    const fixes = submissions.filter((submission) => !isHeartbeat(submission));
    const storedRows = [
      ...(await storeSubmissions(tx, fixes, ({ reported }) => validateFix(reported, now))),
      ...(await storeHeartbeats(tx, submissions.filter(isHeartbeat), now)),
    ];
    await applyGeofences(tx, storedRows, now);
    await publishPositionEvents(
      tx,
      requests.filter((_request, index) => results[index]?.storedCount),
    );

    for (const { discardedItems } of results) {
      discardedItems.sort((first, second) => first.index - second.index);
    }
    return results;
  });
}
