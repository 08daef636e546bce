import type { LinkingOptions } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParams = {
  SignIn: { joinCode: string } | undefined;
  Privacy: undefined;
  Classes: undefined;
  Practice: undefined;
  Account: undefined;
  CreateClass: undefined;
  JoinClass: { code?: string } | undefined;
  ClassDetail: { classId: string; pieceId?: string };
  ClassSettings: { classId: string };
  PickInstrument: { classId: string; pieceId?: string };
  AddMusic: { classId: string; pieceId: string; kind: 'part' | 'score'; replacesPartId?: string };
  PartSetup: { classId: string; sheetId: string; mode?: 'review' };
  Roadmap: { classId: string; pieceId: string };
  LiveConsole: { classId: string };
  LiveReader: { classId: string };
  PracticeReader: { classId: string; sheetId: string };
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation` by declaration merging
    interface RootParamList extends RouteParams {}
  }
}

type LinkingConfig = LinkingOptions<RouteParams>['config'];

export const SIGNED_OUT_LINKING_CONFIG: LinkingConfig = {
  initialRouteName: 'SignIn',
  screens: {
    // An alias keeps its link in the address bar, for the signed-in navigator to open.
    SignIn: { path: '', alias: ['join/:joinCode', '*'] },
    Privacy: 'privacy',
  },
};

export const SIGNED_IN_LINKING_CONFIG: LinkingConfig = {
  initialRouteName: 'Classes',
  screens: {
    Classes: '',
    Practice: 'practice',
    Account: 'account',
    Privacy: 'privacy',
    CreateClass: 'create',
    JoinClass: 'join/:code?',
    ClassDetail: 'classes/:classId',
    ClassSettings: 'classes/:classId/settings',
    PickInstrument: 'classes/:classId/instrument',
    AddMusic: 'classes/:classId/pieces/:pieceId/add/:kind',
    Roadmap: 'classes/:classId/pieces/:pieceId/roadmap',
    PartSetup: 'classes/:classId/setup/:sheetId',
    PracticeReader: 'classes/:classId/read/:sheetId',
    LiveConsole: 'classes/:classId/console',
    LiveReader: 'classes/:classId/live',
  },
};
