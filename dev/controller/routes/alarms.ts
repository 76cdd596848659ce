import type { Hono } from 'hono';
import * as v from 'valibot';

import type { AlarmLimit } from '../../../src/domain/alarms/alarmLimit';
import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import { matchesPageQuery, pageQuerySchema, selectPage } from '../http/paging';
import { throwNotFound } from '../http/RefusalError';
import { requireRole } from '../http/requireRole';
import {
  createRangeSchema,
  integerTextSchema,
  numberSchema,
  parseBody,
  parseInput,
  parsePathKey,
} from '../http/validation';
import { getLabel, PARAMETER_KEYS, PARAMETERS } from '../parameters';
import { describeChanges } from '../records/describeChanges';
import { recordChange, recordEvent } from '../records/events';
import { ALARM_TYPES } from '../simulation/alarmRules';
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
    return context.json({ alarms, revision: alarmLog.revision });
  });

  router.get('/alarms/history', requireRole(state, 'viewer'), (context) => {
    const query = parseInput(context.req.query(), historyQuerySchema);
    const alarms = alarmLog.alarms
      .filter(({ id, raisedAt }) => matchesPageQuery(id, raisedAt, query))
      .filter(({ parameterKey }) => !query.parameterKey || parameterKey === query.parameterKey)
      .filter(({ type }) => !query.type || type === query.type);
    const { items, hasMore } = selectPage(alarms);
    return context.json({ alarms: items, hasMore });
  });

  router.post('/alarms/:id/ack', requireRole(state, 'operator'), async (context) => {
    const id = context.req.param('id');
    const alarm =
      alarmLog.alarms.find((candidate) => candidate.id === id) ?? throwNotFound(`alarm "${id}"`);
    const { parameterKey, type } = alarm;
    const userName = context.var.user.name;
    const { includeEarlier } = await parseBody(context.req, acknowledgementSchema);
    const occurrences = alarmLog.alarms
      .slice(includeEarlier ? 0 : Number(id), Number(id) + 1)
      .filter((candidate) => candidate.parameterKey === parameterKey && candidate.type === type);
    const alarmCount = alarmLog.acknowledgeAlarms(occurrences, userName, state.currentTimeMs);
    if (alarmCount > 0) {
      const label = `${getLabel(parameterKey)} ${type === 'sensorFault' ? 'sensor fault' : type}`;
      const subject = alarmCount === 1 ? `${label} alarm` : `${alarmCount} ${label} alarms`;
      const text = `${subject} acknowledged`;
      recordEvent(state, userName, text, { type: 'acknowledgement', parameterKey });
    }
    return context.json(alarm);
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
  const { parameterKey } = limit;
  const { label, unit, decimalCount } = PARAMETERS[parameterKey];
  const text = describeChanges(label, state.controlLoops[parameterKey].alarmLimit, limit, {
    lowEnabled: { label: 'low alarm' },
    low: { label: 'low alarm limit', unit, decimalCount },
    highEnabled: { label: 'high alarm' },
    high: { label: 'high alarm limit', unit, decimalCount },
    overshootBand: { label: 'overshoot band', unit, decimalCount },
  });
  state.controlLoops[parameterKey].alarmLimit = limit;
  recordChange(state, userName, text, { parameterKey });
}

export function createAlarmLimitSchema(keys: readonly ParameterKey[]): v.GenericSchema<AlarmLimit> {
  return v.pipe(
    v.strictObject({
      parameterKey: v.picklist(keys),
      low: numberSchema,
      high: numberSchema,
      lowEnabled: v.boolean(),
      highEnabled: v.boolean(),
      overshootBand: createRangeSchema(0),
    }),
    v.check(({ low, high }) => low < high, 'The low limit must be below the high limit.'),
  );
}
