import { Hono } from 'hono';
import { boolean, object } from 'yup';

import type { AlarmChanges } from '../../../src/domain/alarms/alarm';
import { serializeAlarm } from '../alarms/alarmRecord';
import { describeAcknowledgement } from '../events/alarmTexts';
import { recordChange } from '../events/recordEvent';
import { parseHistoryQuery, parseSinceRevision } from '../http/parseAlarmQuery';
import { parseBody } from '../http/parseBody';
import { RefusalError } from '../http/RefusalError';
import { requireRole } from '../http/requireRole';
import type { ControllerState } from '../state';

const acknowledgementSchema = object({ includeEarlier: boolean() });

export function createAlarmRoutes(state: ControllerState): Hono {
  const routes = new Hono();
  const { alarmLog } = state;

  routes.get('/alarms', requireRole(state, 'viewer'), async (context) => {
    const sinceRevision = await parseSinceRevision(context.req);
    const alarms =
      sinceRevision === null
        ? alarmLog.listOpenAlarms()
        : alarmLog.listAlarmsChangedSince(sinceRevision);
    const changes: AlarmChanges = {
      alarms: alarms.map(serializeAlarm),
      revision: alarmLog.revision,
    };
    return context.json(changes);
  });

  routes.get('/alarms/history', requireRole(state, 'viewer'), async (context) => {
    const { records, hasMore } = alarmLog.getHistoryPage(await parseHistoryQuery(context.req));
    return context.json({ alarms: records.map(serializeAlarm), hasMore });
  });

  routes.post('/alarms/:id/ack', requireRole(state, 'operator'), async (context) => {
    const id = context.req.param('id');
    const alarm = alarmLog.findAlarm(Number(id));
    if (!alarm) {
      throw new RefusalError('NOT_FOUND', `This controller has no alarm "${id}".`);
    }
    const userName = context.var.session.user.name;
    const { includeEarlier } = await parseBody(context.req, acknowledgementSchema);
    const candidates = includeEarlier ? alarmLog.listOccurrencesUpTo(alarm) : [alarm];
    const alarms = candidates.filter(({ acknowledgedAtMs }) => acknowledgedAtMs === null);
    for (const occurrence of alarms) {
      alarmLog.acknowledgeAlarm(occurrence, userName, state.currentTimeMs);
    }
    const eventText = describeAcknowledgement(alarm.cause, alarms.length);
    recordChange(state, userName, eventText, { parameterKey: alarm.cause.parameterKey });
    return context.json(serializeAlarm(alarm));
  });

  return routes;
}
