import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';

import type { ColorName } from '../theme';
import { IconButton } from './IconButton';

export function BackButton({ color }: { color?: ColorName }) {
  const navigation = useNavigation();
  return <IconButton label="Back" icon={ChevronLeft} color={color} onPress={navigation.goBack} />;
}
