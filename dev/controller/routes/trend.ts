import { Hono } from 'hono';

import type { SeriesByKey } from '../../../src/domain/trend/trend';
import { readSeries } from '../history/readSeries';
import { parseTrendQuery } from '../http/parseTrendQuery';
import { requireRole } from '../http/requireRole';
import type { ControllerState } from '../state';

export function createTrendRoutes(state: ControllerState): Hono {
  const routes = new Hono();

  routes.get('/trend', requireRole(state, 'viewer'), async (context) => {
    const { keys, range, bucketMs } = await parseTrendQuery(context.req);
    const series: SeriesByKey = {};
    for (const key of keys) {
      series[key] ??= readSeries(state, key, range, bucketMs);
    }
    return context.json({ series });
  });

  return routes;
}
