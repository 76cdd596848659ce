import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { PREVIEW_DIRECTORY, PREVIEW_PORT } from './e2eServers';

const app = new Hono().use(serveStatic({ root: PREVIEW_DIRECTORY }));

// `expo serve` would listen on every network interface.
serve({ fetch: app.fetch, hostname: '127.0.0.1', port: PREVIEW_PORT });
