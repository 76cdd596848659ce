import { evaluateLevelCheck } from './levelCalibration';

test.each([
  [1, 'The sensor had contact while dry'],
  [0, 'The sensor had no contact while wet'],
])('blocks a sensor that always reads %i', (raw, expectedTitle) => {
  expect(evaluateLevelCheck({ ref: 0, raw }, { ref: 1, raw }).problem?.title).toBe(expectedTitle);
});
