const VALUE_LABELS: Partial<Record<string, string>> = {
  true: 'On',
  false: 'Off',
  off: 'Off',
  auto: 'Auto',
  manual: 'Manual',
  profile: 'Profile',
  dhcp: 'DHCP',
  static: 'Static',
};

type FieldValue = string | number | boolean | null | undefined;

/** How one field appears in an event's text. */
export interface FieldFormat {
  /** The field's key by default. */
  label?: string;
  unit?: string;
  decimalCount?: number;
  /** For a calculated value. Others get more decimals where rounding would hide a change. */
  isRounded?: boolean;
}

/**
 * Returns a text such as "Stirrer setpoint changed from 800 to 600 rpm", or null if nothing differs.
 * Compares the fields that both `formats` and `newValues` have.
 */
export function describeChanges<Key extends string>(
  subject: string,
  oldValues: Partial<Record<NoInfer<Key>, FieldValue>>,
  newValues: Partial<Record<NoInfer<Key>, FieldValue>>,
  formats: Partial<Record<Key, FieldFormat>>,
): string | null {
  const clauses: string[] = [];
  for (const [key, format] of Object.entries(formats) as [Key, FieldFormat][]) {
    const { label = key, unit = '' } = format;
    const oldText = formatFieldValue(oldValues[key], format);
    const newText = formatFieldValue(newValues[key], format);
    if (key in newValues && newText !== oldText) {
      const values =
        newValues[key] === null
          ? `${oldText} ${unit} to ${newText}`
          : `${oldText} to ${newText} ${unit}`;
      clauses.push(`${label} changed from ${values}`.trimEnd());
    }
  }
  return clauses.length === 0 ? null : `${subject} ${clauses.join('; ')}`;
}

export function formatFieldValue(
  value: FieldValue,
  { decimalCount, isRounded }: FieldFormat,
): string {
  const exactText = String(value ?? 'none');
  if (typeof value !== 'number') {
    return VALUE_LABELS[exactText] ?? exactText;
  }
  const roundedText = value.toFixed(decimalCount);
  return isRounded || Number(roundedText) === value ? roundedText : exactText;
}
