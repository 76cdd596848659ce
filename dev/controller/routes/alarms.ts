import { Hono } from 'hono';

import type { AlarmChanges } from '../../../src/domain/alarms/alarm';
import { serializeAlarm } from '../alarms/alarmRecord';
import { describeAcknowledgement } from '../events/alarmTexts';
import { recordChange } from '../events/recordEvent';
import { parseHistoryQuery, parseSinceRevision } from '../http/parseAlarmQuery';
import { RefusalError } from '../http/RefusalError';
import { requireRole } from '../http/requireRole';
import type { ControllerState } from '../state';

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

  routes.post('/alarms/:id/ack', requireRole(state, 'operator'), (context) => {
    const id = context.req.param('id');
    const alarm = alarmLog.findAlarm(Number(id));
    if (!alarm) {
      throw new RefusalError('NOT_FOUND', `This controller has no alarm "${id}".`);
    }
    const userName = context.var.session.user.name;
    const eventText = describeAcknowledgement(alarm);
    alarmLog.acknowledgeAlarm(alarm, userName, state.currentTimeMs);
    recordChange(state, userName, eventText, { parameterKey: alarm.cause.parameterKey });
    return context.json(serializeAlarm(alarm));
  });

  return routes;
}
