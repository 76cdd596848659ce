/** How one field of `Settings` appears in an event's text. */
export interface Field<Settings> {
  name: string;
  formatValue: (settings: Settings) => string;
  unit?: string;
}

/** Returns a text such as "Stirrer setpoint changed from 800 to 600 rpm"; null if no field differs. */
export function describeChangedFields<Settings>(
  subject: string,
  oldSettings: Settings,
  newSettings: Settings,
  fields: readonly Field<Settings>[],
): string | null {
  const clauses: string[] = [];
  for (const { name, formatValue, unit = '' } of fields) {
    const oldValue = formatValue(oldSettings);
    const newValue = formatValue(newSettings);
    if (oldValue !== newValue) {
      clauses.push(`${name} changed from ${oldValue} to ${newValue} ${unit}`.trimEnd());
    }
  }
  return clauses.length === 0 ? null : `${subject} ${clauses.join('; ')}`;
}
