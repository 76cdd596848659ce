import type { HonoRequest } from 'hono';
import { object, string } from 'yup';

import type { HistoryQuery } from '../alarms/AlarmLog';
import { ALARM_TYPES } from '../alarms/alarmMonitor';
import { PARAMETER_KEYS } from '../simulation/parameterModels';
import { integerSchema } from './integerSchema';
import { timestampSchema } from './timestampSchema';
import { validateFields } from './validateFields';

const changesQuerySchema = object({ since: integerSchema });

const historyQuerySchema = object({
  parameterKey: string().oneOf(PARAMETER_KEYS),
  type: string().oneOf(ALARM_TYPES),
  from: timestampSchema,
  to: timestampSchema,
  beforeId: integerSchema,
});

/** Returns null if the query has no `since`. */
export async function parseSinceRevision(request: HonoRequest): Promise<number | null> {
  const { since } = await validateFields('query', request.query(), changesQuerySchema);
  return since === undefined ? null : Number(since);
}

export async function parseHistoryQuery(request: HonoRequest): Promise<HistoryQuery> {
  const query = await validateFields('query', request.query(), historyQuerySchema);
  return {
    parameterKey: query.parameterKey,
    type: query.type,
    fromMs: query.from === undefined ? undefined : Date.parse(query.from),
    toMs: query.to === undefined ? undefined : Date.parse(query.to),
    beforeId: query.beforeId === undefined ? undefined : Number(query.beforeId),
  };
}
