import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';

import { ActionCard } from '../classes/ActionCard';
import { ClassCard } from '../classes/ClassCard';
import { getGreeting, getHeadline } from '../classes/greeting';
import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { BottomBar } from '../components/BottomBar';
import { HeroScreen } from '../components/HeroScreen';
import { OfflineNotice } from '../components/Notice';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { EmptyState, PendingState } from '../components/StateView';
import { useIsOnline } from '../data/connection';
import { useOpenSessions } from '../data/liveSessions';
import { useOwnClasses, type OwnClass } from '../data/ownClasses';
import { useOwnUser } from '../data/users';
import type { ScreenProps } from '../navigation/routes';

function ClassesHero({ liveClasses }: { liveClasses: OwnClass[] }) {
  const { data: user } = useOwnUser();
  return (
    <>
      <Row style={styles.brand}>
        <Badge label="Tactus" tone="hero" />
      </Row>
      <AppText variant="label" color="heroMuted">
        {getGreeting(new Date().getHours(), user?.displayName)}
      </AppText>
      <AppText variant="hero" color="onFill">
        {getHeadline(liveClasses.map(({ classRecord }) => classRecord.name))}
      </AppText>
    </>
  );
}

export function ClassesScreen({ navigation }: ScreenProps<'Classes'>) {
  const isOnline = useIsOnline();
  const { ownClasses, pendingQueries } = useOwnClasses();
  const openSessions = useOpenSessions(ownClasses.map(({ classRecord }) => classRecord));
  const liveClasses = ownClasses.filter(
    ({ classRecord }) => isOnline && openSessions.some(({ classId }) => classId === classRecord.id),
  );
  const activeClasses = ownClasses.filter(({ classRecord }) => !classRecord.archived);
  const archivedClasses = ownClasses.filter(({ classRecord }) => classRecord.archived);
  const renderClass = (ownClass: OwnClass) => (
    <ClassCard key={ownClass.classRecord.id} {...ownClass} isLive={liveClasses.includes(ownClass)} />
  );

  return (
    <HeroScreen hero={<ClassesHero liveClasses={liveClasses} />} footer={<BottomBar />}>
      <Row style={styles.actions}>
        <ActionCard
          title="Create Class"
          subtitle="Lead an ensemble"
          icon={Plus}
          tone="info"
          onPress={() => navigation.navigate('CreateClass')}
        />
        <ActionCard
          title="Join Class"
          subtitle="Enter a code"
          icon={KeyRound}
          tone="warning"
          onPress={() => navigation.navigate('JoinClass')}
        />
      </Row>
      <OfflineNotice />
      <Section title="Your classes">
        {activeClasses.map(renderClass)}
        {pendingQueries.length > 0 && <PendingState queries={pendingQueries} />}
        {pendingQueries.length === 0 && activeClasses.length === 0 && (
          <EmptyState
            icon={Users}
            message={
              archivedClasses.length > 0
                ? 'All of your classes are archived.'
                : 'No classes yet — create one or join with a code.'
            }
          />
        )}
      </Section>
      {archivedClasses.length > 0 && <Section title="Archived">{archivedClasses.map(renderClass)}</Section>}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  brand: { marginTop: 20, marginBottom: 4 },
  actions: { gap: 14 },
});
