import {
  getMembershipId,
  membershipSchema,
  partPickSchema,
  type Membership,
  type Part,
  type PartPick,
} from '@tactus/core';
import { useQuery } from '@tanstack/react-query';
import {
  collection,
  doc,
  getCountFromServer,
  query,
  setDoc,
  where,
  writeBatch,
  type Firestore,
} from 'firebase/firestore';

import { useServices } from '../config/services';
import { selectByClass } from './classes';
import { runOnline } from './connection';
import { useUserId } from './currentUser';
import { createCollectionQuery } from './liveQueries';
import { getClassKey, getStoredKey } from './queryKeys';
import { compareNames } from './sorting';

const OWN_MEMBERSHIPS_KEY = getStoredKey('memberships');

export function useOwnMembershipsQuery() {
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

function sortMembers(members: Membership[]): Membership[] {
  return [...members].sort((left, right) => compareNames(left.displayName, right.displayName));
}

/** Follows a class's memberships, sorted by name. Only for its instructor, and never stored on the device. */
export function useMembers(classId: string) {
  const members = selectByClass(useServices().firestore, 'memberships', classId);
  return useQuery({
    ...createCollectionQuery(['members', classId], members, membershipSchema),
    select: sortMembers,
  });
}

/** Counts a class's members with one billed read, each time `isEnabled` turns true. Only for its instructor. */
export function useMemberCount(classId: string, isEnabled: boolean) {
  const members = selectByClass(useServices().firestore, 'memberships', classId);
  return useQuery({
    queryKey: getClassKey(classId, 'memberCount'),
    queryFn: async () => (await runOnline(() => getCountFromServer(members))).data().count,
    enabled: isEnabled,
    gcTime: Infinity,
  });
}

/** Sets the member's instrument for the whole class, and deletes the `picks` that would override it. */
export function saveInstrument(
  firestore: Firestore,
  membership: Membership,
  picks: PartPick[],
  part: Part,
): Promise<void> {
  const reference = doc(firestore, 'memberships', membership.id);
  const batch = writeBatch(firestore);
  batch.update(reference, { partId: part.id, instrument: part.instrument });
  picks.forEach((pick) => batch.delete(doc(reference, 'picks', pick.id)));
  return runOnline(() => batch.commit());
}

/** Sets the member's part in the one piece that `part` belongs to. */
export function savePartPick(firestore: Firestore, membership: Membership, part: Part): Promise<void> {
  const reference = doc(firestore, 'memberships', membership.id, 'picks', part.pieceId);
  return runOnline(() => setDoc(reference, { partId: part.id }));
}
