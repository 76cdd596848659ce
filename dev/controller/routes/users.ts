import { Hono } from 'hono';

import { recordChange } from '../events/recordEvent';
import { describeUserChange } from '../events/settingsTexts';
import { parseNewUser, parseUserChange } from '../http/parseUserWrite';
import { RefusalError } from '../http/RefusalError';
import { requireRole } from '../http/requireRole';
import type { ControllerState } from '../state';
import { serializeUser, type User } from '../users/user';
import { addUser, changeUser, deleteUser } from '../users/userManagement';

export function createUserRoutes(state: ControllerState): Hono {
  const routes = new Hono();

  routes.get('/users', requireRole(state, 'admin'), (context) => {
    return context.json(state.users.map(serializeUser));
  });

  routes.post('/users', requireRole(state, 'admin'), async (context) => {
    const user = addUser(state, await parseNewUser(context.req));
    const eventText = `User ${user.name} added as ${user.role}`;
    recordChange(state, context.var.session.user.name, eventText, { minimumRole: 'admin' });
    return context.json(serializeUser(user), 201);
  });

  routes.put('/users/:name', requireRole(state, 'admin'), async (context) => {
    const user = getUser(state, context.req.param('name'));
    const change = await parseUserChange(context.req);
    const eventText = describeUserChange(user, change);
    changeUser(state, user, change);
    recordChange(state, context.var.session.user.name, eventText, { minimumRole: 'admin' });
    return context.body(null, 204);
  });

  routes.delete('/users/:name', requireRole(state, 'admin'), (context) => {
    const user = getUser(state, context.req.param('name'));
    deleteUser(state, user);
    const eventText = `User ${user.name} deleted`;
    recordChange(state, context.var.session.user.name, eventText, { minimumRole: 'admin' });
    return context.body(null, 204);
  });

  return routes;
}

function getUser({ users }: ControllerState, userName: string): User {
  const user = users.find(({ name }) => name === userName);
  if (!user) {
    throw new RefusalError('NOT_FOUND', `This controller has no user named ${userName}.`);
  }
  return user;
}
