import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Activity: undefined;
  Me: undefined;
};

/** A folded row stands for several presses: `alsoIds` are those besides `alertId`. */
type ShownAlerts = { alertId: string; alsoIds?: string[] };

export type RootRoutes = {
  SignIn: undefined;
  Duty: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  AlertDetail: ShownAlerts;
  CloseAlert: ShownAlerts;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types its hooks
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
