import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { createStyles } from '../theme';
import { Button } from './Button';
import { EmptyState } from './StateView';

/** Fills the window when the app cannot show its screens. */
export function StartupFailure({ message, onRetry }: { message: string; onRetry?: () => void }) {
  return (
    <View role="alert" style={useStyles().screen}>
      <EmptyState icon={CircleAlert} tone="danger" message={message}>
        {onRetry && <Button label="Try again" onPress={onRetry} />}
      </EmptyState>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
}));
