import type { Hono } from 'hono';
import * as v from 'valibot';

import { RefusalError } from '../http/RefusalError';
import { requireRole } from '../http/requireRole';
import { integerTextSchema, parseBody, parseInput } from '../http/validation';
import { serializeEvent } from '../records/EventLog';
import { selectPage } from '../records/paging';
import { readFeed, type RunOptions, type RunRecord } from '../records/runRecord';
import { calculateSampledVolumeMl } from '../records/sampleEvents';
import { endRun, startRun } from '../simulation/run';
import { getVesselVolumeMl } from '../simulation/vessels';
import type { ControllerState } from '../state';
import { formatOptionalTimestamp, formatTimestamp, SECOND_MS } from '../time';

const RUN_PAGE_SIZE = 20;

type RunChange = { state: 'idle' } | ({ state: 'running' } & RunOptions);

const runQuerySchema = v.strictObject({ beforeId: v.optional(integerTextSchema) });
// With the `u` flag, a quantifier counts code points.
const nameSchema = v.pipe(
  v.string(),
  v.regex(/\S/, "A run's name cannot be blank."),
  v.regex(/^.{0,60}$/su, "A run's name can have at most 60 characters."),
);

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
    const change = await parseBody(context.req, createRunChangeSchema(state.currentVesselId));
    if (change.state === 'running') {
      startRun(state, context.var.user.name, change);
    } else {
      endRun(state, context.var.user.name);
    }
    return context.json(readLatestRun(state));
  });

  router.get('/runs', requireRole(state, 'viewer'), (context) => {
    const { beforeId = Infinity } = parseInput(context.req.query(), runQuerySchema);
    const { records, hasMore } = selectPage(state.runs, ({ id }) => id < beforeId, RUN_PAGE_SIZE);
    return context.json({ runs: records.map((run) => serializeRun(state, run)), hasMore });
  });

  router.get('/runs/:id', requireRole(state, 'viewer'), (context) => {
    const runId = context.req.param('id');
    const run = state.runs.find(({ id }) => String(id) === runId);
    if (!run) {
      throw new RefusalError('NOT_FOUND', `This controller has no run "${runId}".`);
    }
    const runRange = { fromMs: run.startedAtMs, toMs: run.endedAtMs ?? state.currentTimeMs };
    return context.json({
      ...serializeRun(state, run),
      alarmCount: state.alarmLog.listAlarmsRaisedIn(runRange).length,
      alarmDurationSec: state.alarmLog.calculateActiveDurationMs(runRange) / SECOND_MS,
      calibrations: run.calibrations,
      sampleEvents: run.sampleEvents.map(serializeEvent).reverse(),
    });
  });
}

function createRunChangeSchema(vesselId: string): v.GenericSchema<RunChange> {
  const maxVolumeMl = getVesselVolumeMl(vesselId);
  const volumeSchema = v.pipe(
    v.number(),
    v.check(
      (volumeMl) => volumeMl > 0 && volumeMl <= maxVolumeMl,
      `The start volume must be above 0 and at most ${maxVolumeMl} mL.`,
    ),
  );
  const optionEntries = { name: v.optional(nameSchema), startVolumeMl: v.optional(volumeSchema) };
  return v.variant('state', [
    v.strictObject({ state: v.literal('idle') }),
    v.strictObject({ state: v.literal('running'), ...optionEntries }),
  ]);
}

function readLatestRun({ runs }: ControllerState): object {
  const run = runs.at(-1);
  if (!run) {
    return { state: 'idle', startedAt: null, endedAt: null };
  }
  return {
    ...serializeCommonFields(run),
    state: run.endedAtMs === null ? 'running' : 'idle',
    sampledVolumeMl: calculateSampledVolumeMl(run),
  };
}

function serializeRun({ controlLoops }: ControllerState, run: RunRecord): object {
  const { userName, vesselId, startSetup, finalFeed } = run;
  const { fedVolumesMl, feedProfiles } = finalFeed ?? readFeed(controlLoops);
  const setup = { ...startSetup, feedProfiles };
  return { ...serializeCommonFields(run), userName, vesselId, fedVolumesMl, setup };
}

function serializeCommonFields(run: RunRecord): object {
  return {
    id: String(run.id),
    name: run.name,
    startedAt: formatTimestamp(run.startedAtMs),
    endedAt: formatOptionalTimestamp(run.endedAtMs),
    startVolumeMl: run.startVolumeMl,
  };
}
