import { listStepChanges } from './feedProfileFormat';

test('lists only the steps that differ, in order of their minute', () => {
  const oldSteps = [
    { atMinute: 0, ratePercent: 10 },
    { atMinute: 60, ratePercent: 20 },
    { atMinute: 120, ratePercent: 30 },
  ];
  const newSteps = [
    { atMinute: 0, ratePercent: 10 },
    { atMinute: 30, ratePercent: 15 },
    { atMinute: 120, ratePercent: 35 },
  ];

  expect(listStepChanges(oldSteps, newSteps)).toEqual([
    { label: 'Step at minute 30', oldValue: 'None', newValue: '15.0\u00A0%' },
    { label: 'Step at minute 60', oldValue: '20.0\u00A0%', newValue: 'None' },
    { label: 'Step at minute 120', oldValue: '30.0\u00A0%', newValue: '35.0\u00A0%' },
  ]);
});
