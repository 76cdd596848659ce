/** Settings as the user reads them: formatted values by label. */
export type SettingsDescription = Record<string, string>;

export interface SettingChange {
  label: string;
  oldValue: string;
  newValue: string;
}

export function listChanges(
  oldSettings: SettingsDescription,
  newSettings: SettingsDescription,
): SettingChange[] {
  return Object.entries(newSettings)
    .map(([label, newValue]) => ({ label, oldValue: oldSettings[label] ?? 'None', newValue }))
    .filter(({ oldValue, newValue }) => oldValue !== newValue);
}

/** Formats as "Low limit 35.0 °C, High alarm Off". */
export function summarizeChanges(
  oldSettings: SettingsDescription,
  newSettings: SettingsDescription,
): string {
  return listChanges(oldSettings, newSettings)
    .map(({ label, newValue }) => `${label} ${newValue}`)
    .join(', ');
}
