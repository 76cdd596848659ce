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

/** Describes a change for a write. `valueText` reads "Low limit 35.0 °C, High alarm Off". */
export function summarizeChanges(
  oldSettings: SettingsDescription,
  newSettings: SettingsDescription,
): { valueText: string; fieldLabels: string[]; oldSettings: SettingsDescription } {
  const changes = listChanges(oldSettings, newSettings);
  return {
    valueText: changes.map(({ label, newValue }) => `${label} ${newValue}`).join(', '),
    fieldLabels: changes.map(({ label }) => label),
    oldSettings,
  };
}
