import { sum } from 'd3-array';
import type { Hono } from 'hono';
import * as v from 'valibot';

import type { Run } from '../../../src/domain/run/status';
import { selectPage } from '../http/paging';
import { RefusalError, throwNotFound } from '../http/RefusalError';
import { requireRole } from '../http/requireRole';
import {
  createTextSchema,
  integerTextSchema,
  numberSchema,
  parseBody,
  parseInput,
} from '../http/validation';
import { readRunRecord } from '../records/runs';
import { listEventsInForce } from '../records/sampleEvents';
import { endRun, startRun } from '../simulation/run';
import type { ControllerState } from '../state';
import { formatTimestamp, SECOND_MS } from '../time';
import { getVesselVolumeMl } from '../vessels';

const RUN_PAGE_SIZE = 20;

const runQuerySchema = v.strictObject({ beforeId: v.optional(integerTextSchema) });
const runChangeSchema = v.variant('state', [
  v.strictObject({ state: v.literal('idle') }),
  v.strictObject({
    state: v.literal('running'),
    name: v.optional(createTextSchema("A run's name", 60)),
    startVolumeMl: v.optional(numberSchema),
  }),
]);

export function addRunRoutes(router: Hono, state: ControllerState): void {
  router.get('/status', requireRole(state, 'viewer'), (context) => {
    return context.json({
      currentTime: formatTimestamp(state.currentTimeMs),
      bootedAt: formatTimestamp(state.bootedAtMs),
      run: readLatestRun(state),
      settingsRevision: state.settingsRevision,
    });
  });

  router.put('/run', requireRole(state, 'operator'), async (context) => {
    const change = await parseBody(context.req, runChangeSchema);
    if (change.state === 'running') {
      assertStartVolumeFits(change.startVolumeMl, getVesselVolumeMl(state.currentVesselId));
      startRun(state, context.var.user.name, change);
    } else {
      endRun(state, context.var.user.name);
    }
    return context.json(readLatestRun(state));
  });

  router.get('/runs', requireRole(state, 'viewer'), (context) => {
    const { beforeId = Infinity } = parseInput(context.req.query(), runQuerySchema);
    const runs = state.runs.filter(({ record }) => Number(record.id) < beforeId);
    const records = runs.map((run) => readRunRecord(state, run));
    const { items, hasMore } = selectPage(records, RUN_PAGE_SIZE);
    return context.json({ runs: items, hasMore });
  });

  router.get('/runs/:id', requireRole(state, 'viewer'), (context) => {
    const id = context.req.param('id');
    const run = state.runs.find(({ record }) => record.id === id) ?? throwNotFound(`run "${id}"`);
    const { startedAt, endedAt } = run.record;
    const toMs = endedAt === null ? state.currentTimeMs : Date.parse(endedAt);
    const range = { fromMs: Date.parse(startedAt), toMs };
    return context.json({
      ...readRunRecord(state, run),
      alarmCount: state.alarmLog.listAlarmsRaisedIn(range).length,
      alarmDurationSec: state.alarmLog.calculateActiveDurationMs(range) / SECOND_MS,
      calibrations: run.calibrations,
      sampleEvents: run.sampleEvents,
    });
  });
}

function assertStartVolumeFits(volumeMl: number | undefined, maxVolumeMl: number): void {
  if (volumeMl !== undefined && (volumeMl <= 0 || volumeMl > maxVolumeMl)) {
    const message = `The start volume must be above 0 and at most ${maxVolumeMl} mL.`;
    throw new RefusalError('INVALID_REQUEST', message);
  }
}

function readLatestRun({ runs }: ControllerState): Run {
  const run = runs.at(-1);
  if (!run) {
    return { state: 'idle', startedAt: null, endedAt: null };
  }
  const { id, name, startedAt, endedAt, startVolumeMl } = run.record;
  const state = endedAt === null ? 'running' : 'idle';
  const sampledVolumeMl = sum(listEventsInForce(run), ({ sample }) => sample?.volumeMl);
  return { id, name, startedAt, endedAt, startVolumeMl, state, sampledVolumeMl };
}
