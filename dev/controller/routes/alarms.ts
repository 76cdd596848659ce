import type { Hono } from 'hono';
import * as v from 'valibot';

import type { AlarmLimit } from '../../../src/domain/alarms/alarmLimit';
import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import { RefusalError } from '../http/RefusalError';
import { requireRole } from '../http/requireRole';
import {
  createRangeSchema,
  integerTextSchema,
  pageQuerySchema,
  parseBody,
  parseInput,
  parsePathKey,
} from '../http/validation';
import { type AlarmCause, serializeAlarm } from '../records/AlarmLog';
import { describeChanges } from '../records/describeChanges';
import { recordChange } from '../records/recordEvent';
import { ALARM_TYPES } from '../simulation/alarmRules';
import { getLabel, PARAMETER_KEYS, PARAMETER_MODELS } from '../simulation/parameterModels';
import type { ControllerState } from '../state';

const changesQuerySchema = v.strictObject({ since: v.optional(integerTextSchema) });
const historyQuerySchema = v.strictObject({
  ...pageQuerySchema.entries,
  parameterKey: v.optional(v.picklist(PARAMETER_KEYS)),
  type: v.optional(v.picklist(ALARM_TYPES)),
});
const acknowledgementSchema = v.strictObject({ includeEarlier: v.optional(v.boolean()) });

export function addAlarmRoutes(router: Hono, state: ControllerState): void {
  const { alarmLog, controlLoops } = state;

  router.get('/alarms', requireRole(state, 'viewer'), (context) => {
    const { since } = parseInput(context.req.query(), changesQuerySchema);
    const alarms =
      since === undefined ? alarmLog.listOpenAlarms() : alarmLog.listAlarmsChangedSince(since);
    return context.json({ alarms: alarms.map(serializeAlarm), revision: alarmLog.revision });
  });

  router.get('/alarms/history', requireRole(state, 'viewer'), (context) => {
    const query = parseInput(context.req.query(), historyQuerySchema);
    const { records, hasMore } = alarmLog.getHistoryPage(query);
    return context.json({ alarms: records.map(serializeAlarm), hasMore });
  });

  router.post('/alarms/:id/ack', requireRole(state, 'operator'), async (context) => {
    const id = context.req.param('id');
    const alarm = alarmLog.findAlarm(Number(id));
    if (!alarm) {
      throw new RefusalError('NOT_FOUND', `This controller has no alarm "${id}".`);
    }
    const userName = context.var.user.name;
    const { includeEarlier } = await parseBody(context.req, acknowledgementSchema);
    const candidates = includeEarlier ? alarmLog.listOccurrencesUpTo(alarm) : [alarm];
    const alarms = candidates.filter(({ acknowledgedAtMs }) => acknowledgedAtMs === null);
    for (const occurrence of alarms) {
      alarmLog.acknowledgeAlarm(occurrence, userName, state.currentTimeMs);
    }
    const text = describeAcknowledgement(alarm.cause, alarms.length);
    const { parameterKey } = alarm.cause;
    recordChange(state, userName, text, { type: 'acknowledgement', parameterKey });
    return context.json(serializeAlarm(alarm));
  });

  router.get('/alarm-limits', requireRole(state, 'viewer'), (context) => {
    return context.json(PARAMETER_KEYS.map((key) => controlLoops[key].alarmLimit));
  });

  router.put('/alarm-limits/:key', requireRole(state, 'operator'), async (context) => {
    const key = parsePathKey(context.req, PARAMETER_KEYS);
    const alarmLimit = await parseBody(context.req, createAlarmLimitSchema([key]));
    writeAlarmLimit(state, context.var.user.name, alarmLimit);
    return context.json(alarmLimit);
  });
}

export function writeAlarmLimit(state: ControllerState, userName: string, limit: AlarmLimit): void {
  const controlLoop = state.controlLoops[limit.parameterKey];
  const text = describeLimitChange(controlLoop.alarmLimit, limit);
  controlLoop.alarmLimit = limit;
  recordChange(state, userName, text, { parameterKey: limit.parameterKey });
}

export function createAlarmLimitSchema(keys: readonly ParameterKey[]): v.GenericSchema<AlarmLimit> {
  return v.pipe(
    v.strictObject({
      parameterKey: v.picklist(keys),
      low: v.number(),
      high: v.number(),
      lowEnabled: v.boolean(),
      highEnabled: v.boolean(),
      overshootBand: createRangeSchema(0),
    }),
    v.check(({ low, high }) => low < high, 'The low limit must be below the high limit.'),
  );
}

function describeAcknowledgement(cause: AlarmCause, alarmCount: number): string | null {
  if (alarmCount === 0) {
    return null;
  }
  const typeLabel = cause.type === 'sensorFault' ? 'sensor fault' : cause.type;
  const subject = `${getLabel(cause.parameterKey)} ${typeLabel}`;
  return alarmCount === 1
    ? `${subject} alarm acknowledged`
    : `${alarmCount} ${subject} alarms acknowledged`;
}

function describeLimitChange(oldLimit: AlarmLimit, newLimit: AlarmLimit): string | null {
  const { label, unit, decimalCount } = PARAMETER_MODELS[newLimit.parameterKey];
  return describeChanges(label, oldLimit, newLimit, {
    lowEnabled: { label: 'low alarm' },
    low: { label: 'low alarm limit', unit, decimalCount },
    highEnabled: { label: 'high alarm' },
    high: { label: 'high alarm limit', unit, decimalCount },
    overshootBand: { label: 'overshoot band', unit, decimalCount },
  });
}
