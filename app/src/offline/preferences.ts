import { preferences } from './tables';

const DEFAULT_PREFERENCES = {
  isLineView: false,
  isDarkPage: false,
  hasPracticeClick: false,
  hasLiveClick: false,
  hasConsoleClick: false,
};

export type PreferenceName = keyof typeof DEFAULT_PREFERENCES;

export function getPreference(name: PreferenceName): boolean {
  return preferences.getEntries()[name] ?? DEFAULT_PREFERENCES[name];
}

/** Returns a preference that is remembered on this device, and the function that toggles it. */
export function usePreference(name: PreferenceName): [boolean, () => void] {
  const isOn = preferences.useEntries(() => getPreference(name));
  return [isOn, () => void preferences.set(name, !isOn)];
}
