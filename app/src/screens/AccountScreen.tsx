import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ACCOUNT_DIALOGS } from '../account/AccountDialogs';
import { useSignOut } from '../account/useSignOut';
import { AppText } from '../components/AppText';
import { BottomBar } from '../components/BottomBar';
import { Button } from '../components/Button';
import { ListCard } from '../components/Card';
import { HeroScreen } from '../components/HeroScreen';
import { ListRow } from '../components/ListRow';
import { ErrorNotice, OfflineNotice } from '../components/Notice';
import { useServices } from '../config/services';
import { hasPassword } from '../data/auth';
import { useUserEmail } from '../data/currentUser';
import { useOwnUser } from '../data/users';
import type { ScreenProps } from '../navigation/routes';
import { unsyncedMarkings } from '../offline/tables';

function AccountHero() {
  return (
    <>
      <AppText role="heading" variant="hero" color="onFill" style={styles.title}>
        Account
      </AppText>
      <AppText variant="label" color="heroMuted">
        {useUserEmail()}
      </AppText>
    </>
  );
}

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const services = useServices();
  const { data: user } = useOwnUser();
  const signOut = useMutation({ mutationFn: useSignOut() });
  const [dialog, setDialog] = useState<keyof typeof ACCOUNT_DIALOGS>();
  const OpenDialog = dialog && ACCOUNT_DIALOGS[dialog];

  function requestSignOut(): void {
    if (Object.keys(unsyncedMarkings.getEntries()).length > 0) setDialog('unsyncedSignOut');
    else signOut.mutate();
  }

  return (
    <HeroScreen hero={<AccountHero />} footer={<BottomBar />}>
      <ListCard>
        <ListRow title="Name" subtitle={user?.displayName} icon={User} onPress={() => setDialog('name')} />
        <ListRow
          title={hasPassword(services) ? 'Change password' : 'Set a password'}
          icon={KeyRound}
          iconTone="warning"
          onPress={() => setDialog('password')}
        />
        <ListRow
          title="What Tactus stores"
          subtitle="And who can see it"
          icon={ShieldCheck}
          iconTone="success"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>
      <OfflineNotice />
      <ErrorNotice error={signOut.error} />
      <Button
        label="Sign out"
        variant="secondary"
        icon={LogOut}
        isBusy={signOut.isPending}
        onPress={requestSignOut}
      />
      <AppText variant="caption" color="muted" isCentered>
        Signing out removes your saved music from this device.
      </AppText>
      <Button label="Delete account" variant="dangerLink" onPress={() => setDialog('delete')} />
      {OpenDialog && <OpenDialog onClose={() => setDialog(undefined)} />}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 20 },
});
