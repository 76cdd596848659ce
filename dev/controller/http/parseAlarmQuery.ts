import type { HonoRequest } from 'hono';
import { object, string } from 'yup';

import type { HistoryQuery } from '../alarms/AlarmLog';
import { ALARM_TYPES } from '../alarms/alarmMonitor';
import { PARAMETER_KEYS } from '../simulation/parameterModels';
import { integerSchema } from './integerSchema';
import { parsePageQuery } from './parsePageQuery';
import { validateFields } from './validateFields';

const changesQuerySchema = object({ since: integerSchema });

const historyFilterSchema = object({
  parameterKey: string().oneOf(PARAMETER_KEYS),
  type: string().oneOf(ALARM_TYPES),
});

/** Returns null if the query has no `since`. */
export async function parseSinceRevision(request: HonoRequest): Promise<number | null> {
  const { since } = await validateFields('query', request.query(), changesQuerySchema);
  return since === undefined ? null : Number(since);
}

export async function parseHistoryQuery(request: HonoRequest): Promise<HistoryQuery> {
  const { parameterKey, type, ...pageFields } = request.query();
  const filters = await validateFields('query', { parameterKey, type }, historyFilterSchema);
  return { ...filters, ...(await parsePageQuery(pageFields)) };
}
