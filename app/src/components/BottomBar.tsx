import { useNavigation, useRoute } from '@react-navigation/native';
import Music from 'lucide-react-native/icons/music';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import { createStyles, RADIUS, SIZE } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TABS = [
  { name: 'Classes', icon: Users },
  { name: 'Practice', icon: Music },
  { name: 'Account', icon: User },
] as const;

export function BottomBar() {
  const styles = useStyles();
  const navigation = useNavigation();
  const route = useRoute();
  return (
    <View role="tablist" style={styles.bar}>
      {TABS.map(({ name, icon }) => {
        const isSelected = route.name === name;
        const color = isSelected ? 'link' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, undefined, { pop: true })}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selected]}>
              <Icon glyph={icon} color={color} />
            </View>
            <AppText variant="badge" color={color}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  bar: { flexDirection: 'row' },
  tab: { flex: 1, minHeight: SIZE.target, alignItems: 'center', gap: 2 },
  indicator: { paddingHorizontal: 18, paddingVertical: 4, borderRadius: RADIUS.pill },
  selected: { backgroundColor: palette.infoTint },
}));
