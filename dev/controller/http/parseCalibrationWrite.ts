import type { HonoRequest } from 'hono';
import { array, number, type NumberSchema, object, string } from 'yup';

import type {
  CalibrationResult,
  CalibrationWrite,
  ProbeKey,
} from '../../../src/domain/calibration/calibration';
import { readJsonBody } from './parseBody';
import { RefusalError } from './RefusalError';
import { validateFields } from './validateFields';

const REF_SCHEMAS: Record<ProbeKey, NumberSchema> = {
  pH: number().min(0).max(14),
  DO: number().oneOf([0, 100]),
  level: number().oneOf([0, 1]),
  substrateA: number().oneOf([0]),
  substrateB: number().oneOf([0]),
};

const CALIBRATION_TYPES: Record<ProbeKey, CalibrationResult['type'][]> = {
  pH: ['pH2pt', 'pH1pt'],
  DO: ['DO2pt'],
  level: ['level'],
  substrateA: ['pump'],
  substrateB: ['pump'],
};

const pointSchema = object({ ref: number().required(), raw: number().required() }).noUnknown();

/** Returns the write in the request's body, whose other fields depend on its `status`. */
export async function parseCalibrationWrite(
  request: HonoRequest,
  key: ProbeKey,
): Promise<CalibrationWrite> {
  const body = await readJsonBody(request);
  const status = (body as { status?: unknown } | null)?.status;
  switch (status) {
    case 'inProgress': {
      const stepSchema = object({
        status: string<'inProgress'>().required(),
        ref: REF_SCHEMAS[key].required(),
      });
      return validateFields('body', body, stepSchema);
    }
    case 'saved': {
      const resultSchema = object({
        status: string<'saved'>().required(),
        type: string().oneOf(CALIBRATION_TYPES[key]).required(),
        points: array(pointSchema).required(),
        slope: number().required(),
        zero: number().required(),
      });
      return validateFields('body', body, resultSchema);
    }
    case 'cancelled':
      return validateFields('body', body, object({ status: string<'cancelled'>().required() }));
    default:
      throw new RefusalError(
        'INVALID_REQUEST',
        'status must be one of inProgress, saved, cancelled',
      );
  }
}
