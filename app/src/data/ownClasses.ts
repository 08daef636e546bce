import type { ClassRecord, Membership } from '@tactus/core';
import { useQueries, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../config/services';
import { createClassQuery } from './classes';
import { useOwnMemberships, useOwnMembershipsQuery } from './memberships';
import { compareNames } from './sorting';
import { waitForQuery } from './waitForQuery';

export interface OwnClass {
  classRecord: ClassRecord;
  membership: Membership;
}

/** Follows the user's classes, sorted by name. `pendingQueries` are those that have no data yet. */
export function useOwnClasses() {
  const { firestore } = useServices();
  const membershipsQuery = useOwnMemberships();
  const memberships = membershipsQuery.data ?? [];
  const classQueries = useQueries({
    queries: memberships.map(({ classId }) => createClassQuery(firestore, classId)),
  });
  const ownClasses = memberships
    .flatMap((membership, index): OwnClass[] => {
      const classRecord = classQueries[index]?.data;
      return classRecord ? [{ classRecord, membership }] : [];
    })
    .sort((left, right) => compareNames(left.classRecord.name, right.classRecord.name));
  const pendingQueries = [membershipsQuery, ...classQueries].filter(({ data }) => data === undefined);
  return { ownClasses, pendingQueries };
}

function includesClass(memberships: Membership[], classId: string): boolean {
  return memberships.some((membership) => membership.classId === classId);
}

/** Returns functions that resolve once the listeners show the user inside, or outside, a class. */
export function useMembershipWaits() {
  const { firestore } = useServices();
  const client = useQueryClient();
  const membershipsQuery = useOwnMembershipsQuery();
  return {
    async waitUntilMember(classId: string): Promise<void> {
      await waitForQuery(client, membershipsQuery, (memberships) => includesClass(memberships, classId));
      await waitForQuery(client, createClassQuery(firestore, classId), (classRecord) => classRecord !== null);
    },
    waitUntilRemoved(classId: string): Promise<void> {
      return waitForQuery(client, membershipsQuery, (memberships) => !includesClass(memberships, classId));
    },
  };
}
