import { useIsFocused, useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Music from 'lucide-react-native/icons/music';
import Radio from 'lucide-react-native/icons/radio';
import Users from 'lucide-react-native/icons/users';

import { ListCard } from '../components/Card';
import { formatCount } from '../components/format';
import { ListRow } from '../components/ListRow';
import { useMemberCount } from '../data/memberships';
import type { OwnClass } from '../data/ownClasses';

const ROLE_APPEARANCES = {
  instructor: { icon: Users, tag: { label: 'Instructor', tone: 'warning' } },
  student: { icon: Music, tag: { label: 'Student', tone: 'info' } },
} as const;
const LIVE_APPEARANCE = {
  icon: Radio,
  iconTone: 'danger',
  badge: { label: 'Live now', tone: 'live' },
} as const;
const ARCHIVED_APPEARANCE = { icon: Archive, iconTone: 'neutral' } as const;

export function ClassCard({ classRecord, membership, isLive }: OwnClass & { isLive: boolean }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { data: memberCount } = useMemberCount(classRecord.id, isFocused && membership.role === 'instructor');
  return (
    <ListCard>
      <ListRow
        title={classRecord.name}
        subtitle={
          memberCount === undefined
            ? (membership.instrument ?? undefined)
            : formatCount(memberCount, 'member')
        }
        {...ROLE_APPEARANCES[membership.role]}
        {...(classRecord.archived && ARCHIVED_APPEARANCE)}
        {...(isLive && LIVE_APPEARANCE)}
        onPress={() => navigation.navigate('ClassDetail', { classId: classRecord.id })}
      />
    </ListCard>
  );
}
