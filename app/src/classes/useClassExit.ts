import { useNavigation } from '@react-navigation/native';

import { useMembershipWaits } from '../data/ownClasses';

/**
 * Returns a function that takes a request that ends the user's membership, and opens Classes as soon as the
 * membership is gone. The server can take much longer to delete the remaining records.
 */
export function useClassExit(classId: string) {
  const navigation = useNavigation();
  const { waitUntilRemoved } = useMembershipWaits();
  return async function exitClass(request: Promise<unknown>): Promise<void> {
    await Promise.race([request, waitUntilRemoved(classId)]);
    navigation.navigate('Classes', undefined, { pop: true });
  };
}
