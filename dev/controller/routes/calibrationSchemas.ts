import * as v from 'valibot';

import type {
  Calibration,
  CalibrationPoint,
  CalibrationResult,
  CalibrationWrite,
  ProbeKey,
} from '../../../src/domain/calibration/calibration';
import { createRangeSchema, numberSchema } from '../http/validation';
import { IDEAL_PH_PROBE } from '../simulation/rawSignal';

const MIN_BUFFER_DISTANCE_PH = 2;
/** Of the reading in air, which is `slope + zero`. */
const MAX_DO_ZERO_FRACTION = 0.1;

const PROBE_SCHEMAS = {
  pH: { ref: createRangeSchema(0, 14), type: v.picklist(['pH2pt', 'pH1pt']) },
  DO: { ref: v.picklist([0, 100]), type: v.literal('DO2pt') },
  level: { ref: v.picklist([0, 1]), type: v.literal('level') },
  substrateA: { ref: v.literal(0), type: v.literal('pump') },
  substrateB: { ref: v.literal(0), type: v.literal('pump') },
};

const pointsSchema = v.array(v.strictObject({ ref: numberSchema, raw: numberSchema }));
const onePointSchema = v.pipe(pointsSchema, v.length(1));
const twoPointsSchema = v.pipe(pointsSchema, v.length(2));

export function createCalibrationWriteSchema(key: ProbeKey): v.GenericSchema<CalibrationWrite> {
  const { ref, type } = PROBE_SCHEMAS[key];
  const resultEntries = { type, points: pointsSchema, slope: numberSchema, zero: numberSchema };
  return v.variant('status', [
    v.strictObject({ status: v.literal('inProgress'), ref }),
    v.strictObject({ status: v.literal('saved'), ...resultEntries }),
    v.strictObject({ status: v.literal('cancelled') }),
  ]);
}

/** Returns the limits within which `result` may replace the calibration `saved`. */
export function createLimitsSchema(
  result: CalibrationResult,
  saved: Calibration | null,
): v.GenericSchema {
  const entriesByType = {
    pH2pt: {
      points: v.pipe(twoPointsSchema, v.check(hasBufferDistance, 'The buffers are too similar.')),
      slope: createRoundedRangeSchema(85, 105),
      zero: createRoundedRangeSchema(-30, 30),
    },
    pH1pt: {
      points: onePointSchema,
      slope: v.literal((saved ?? IDEAL_PH_PROBE).slope),
      zero: createRoundedRangeSchema(-60, 60),
    },
    DO2pt: {
      points: twoPointsSchema,
      slope: createRoundedRangeSchema(20, 200),
      zero: createRoundedRangeSchema(-1, MAX_DO_ZERO_FRACTION * (result.slope + result.zero)),
    },
    level: {
      points: v.pipe(
        twoPointsSchema,
        v.everyItem(({ ref, raw }) => raw === ref, 'raw must equal ref'),
      ),
      slope: v.literal(1),
      zero: v.literal(0),
    },
    pump: { points: onePointSchema, slope: v.pipe(numberSchema, v.gtValue(0)), zero: v.literal(0) },
  };
  return v.object(entriesByType[result.type]);
}

function hasBufferDistance(points: CalibrationPoint[]): boolean {
  const refs = points.map(({ ref }) => ref);
  return roundToDecimals(Math.max(...refs) - Math.min(...refs), 2) >= MIN_BUFFER_DISTANCE_PH;
}

/** Compares at one decimal, so that a value that is displayed as the limit is accepted. */
function createRoundedRangeSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(
    numberSchema,
    v.transform((value) => roundToDecimals(value, 1)),
    createRangeSchema(min, roundToDecimals(max, 1)),
  );
}

function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}
