import { createExportFileName } from './exportFileName';

test.each([
  ['log-2027-01-07.csv', 'log-2027-01-07.csv'],
  ['../../Documents/run.CSV', 'Documents-run.csv'],
  ['..\\..%2Fa.exe', '2Fa-exe.csv'],
  ['..', 'log.csv'],
  ['Müller’s Lösung', 'Muller-s-Losung.csv'],
  ['a'.repeat(300), `${'a'.repeat(100)}.csv`],
])('turns "%s" into a safe file name', (name, expectedName) => {
  expect(createExportFileName(name, 'csv')).toBe(expectedName);
});
