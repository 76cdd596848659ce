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
