import { Hono } from 'hono';

import {
  endCalibration,
  restartCalibrationTimeout,
  saveCalibration,
  startCalibrationStep,
} from '../calibration/lifecycle';
import { assertWithinLimits } from '../calibration/limits';
import { readProbe } from '../calibration/readProbe';
import { describeCalibrationWrite } from '../events/calibrationTexts';
import { recordChange } from '../events/recordEvent';
import { assertCalibrationWriteAllowed } from '../http/interlocks';
import { parseCalibrationWrite } from '../http/parseCalibrationWrite';
import { parseProbeKey } from '../http/parsePathKey';
import { requireRole } from '../http/requireRole';
import type { ControllerState } from '../state';

export function createCalibrationRoutes(state: ControllerState): Hono {
  const routes = new Hono();

  routes.get('/calibration/:probe', requireRole(state, 'viewer'), (context) => {
    const key = parseProbeKey(context.req.param('probe'));
    return context.json(readProbe(state, key));
  });

  routes.put('/calibration/:probe', requireRole(state, 'operator'), async (context) => {
    const key = parseProbeKey(context.req.param('probe'));
    const userName = context.var.session.user.name;
    restartCalibrationTimeout(state, key, userName);
    const write = await parseCalibrationWrite(context.req, key);
    assertCalibrationWriteAllowed(state, key, context.var.session.user, write);
    if (write.status === 'saved') {
      assertWithinLimits(write, state.probes[key].saved);
    }

    const eventText = describeCalibrationWrite(state, key, write);
    switch (write.status) {
      case 'inProgress':
        startCalibrationStep(state, key, userName, write.ref);
        break;
      case 'saved':
        saveCalibration(state, key, userName, write);
        break;
      case 'cancelled':
        endCalibration(state, key);
        break;
    }
    recordChange(state, userName, eventText, { parameterKey: key });
    return context.json(readProbe(state, key));
  });

  return routes;
}
