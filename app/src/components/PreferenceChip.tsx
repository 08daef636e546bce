import { usePreference, type PreferenceName } from '../offline/preferences';
import { Chip } from './Chip';

export function PreferenceChip({ label, name }: { label: string; name: PreferenceName }) {
  const [isOn, togglePreference] = usePreference(name);
  return <Chip role="switch" label={label} isSelected={isOn} onPress={togglePreference} />;
}
