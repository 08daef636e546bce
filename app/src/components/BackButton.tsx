import ChevronLeft from 'lucide-react-native/icons/chevron-left';

import { useCloseScreen } from '../navigation/useCloseScreen';
import type { ColorName } from '../theme';
import { IconButton } from './IconButton';

export function BackButton({ color }: { color?: ColorName }) {
  const closeScreen = useCloseScreen();
  return <IconButton label="Back" icon={ChevronLeft} color={color} onPress={closeScreen} />;
}
