import { getMembershipId, membershipSchema, partPickSchema } from '@tactus/core';
import { useQuery } from '@tanstack/react-query';
import { collection, query, where } from 'firebase/firestore';

import { useServices } from '../config/services';
import { useUserId } from './currentUser';
import { createCollectionQuery } from './liveQueries';
import { getClassKey, getStoredKey } from './queryKeys';

const OWN_MEMBERSHIPS_KEY = getStoredKey('memberships');

function useOwnMembershipsQuery() {
  const ownMemberships = query(
    collection(useServices().firestore, 'memberships'),
    where('userId', '==', useUserId()),
  );
  return createCollectionQuery(OWN_MEMBERSHIPS_KEY, ownMemberships, membershipSchema);
}

export function useOwnMemberships() {
  return useQuery(useOwnMembershipsQuery());
}

/** Its data is null when the user is not a member of the class. */
export function useOwnMembership(classId: string) {
  return useQuery({
    ...useOwnMembershipsQuery(),
    select: (memberships) => memberships.find((membership) => membership.classId === classId) ?? null,
  });
}

export function useOwnPicks(classId: string) {
  const picks = collection(
    useServices().firestore,
    'memberships',
    getMembershipId(classId, useUserId()),
    'picks',
  );
  return useQuery(createCollectionQuery(getClassKey(classId, 'picks'), picks, partPickSchema));
}
