import { useNavigation } from '@react-navigation/native';

import type { RouteParams, ScreenProps } from './routes';

/** The screens of a class that also open from outside it. */
const ENTRY_SCREENS: (keyof RouteParams)[] = ['ClassDetail', 'PracticeReader'];

function getClassParams(route?: { params?: object }): Partial<RouteParams['ClassDetail']> {
  return route?.params ?? {};
}

/**
 * Returns a function that goes back. After a join, a link or a reload, a class's screen has no screen of that
 * class beneath it, so Class Detail replaces it.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation<ScreenProps<keyof RouteParams>['navigation']>();
  return () => {
    const { routes } = navigation.getState();
    const route = routes.at(-1);
    if (!route || !navigation.isFocused()) return;
    const { classId, pieceId } = getClassParams(route);
    const isOpenedFromClass = getClassParams(routes.at(-2)).classId === classId;
    if (!classId || isOpenedFromClass || ENTRY_SCREENS.includes(route.name)) navigation.goBack();
    else navigation.replace('ClassDetail', { classId, pieceId });
  };
}
