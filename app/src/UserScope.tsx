import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { LoadingState } from './components/StateView';
import { useAuthState, UserEmailContext, UserIdContext } from './data/currentUser';
import { QueryProvider } from './data/QueryProvider';
import { useFirestoreReconnection } from './data/reconnection';
import { RootNavigator } from './navigation/RootNavigator';
import { switchDeviceUser } from './offline/deviceData';
import { SavedSheetSync } from './offline/SavedSheetSync';

/** Mounts the screens anew for each user, so that no state outlives a sign-out. */
export function UserScope() {
  const account = useAuthState();
  const userId = account && account.userId;
  const { showBoundary } = useErrorBoundary();
  const [loadedUserId, setLoadedUserId] = useState<string | null>();
  useFirestoreReconnection();

  useEffect(() => {
    if (userId !== undefined) switchDeviceUser(userId).then(() => setLoadedUserId(userId), showBoundary);
  }, [showBoundary, userId]);

  if (userId === undefined || userId !== loadedUserId) return <LoadingState />;
  return (
    <UserIdContext key={userId} value={userId}>
      <UserEmailContext value={account?.email ?? ''}>
        <QueryProvider userId={userId}>
          {userId !== null && <SavedSheetSync />}
          <RootNavigator isSignedIn={userId !== null} />
        </QueryProvider>
      </UserEmailContext>
    </UserIdContext>
  );
}
