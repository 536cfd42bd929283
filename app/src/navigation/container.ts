import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootRoutes } from './routes';

/** For navigating from outside a screen: the activity strip, a tapped notification. */
export const rootNavigation = createNavigationContainerRef<RootRoutes>();

export const showActivity = (): void => {
  if (rootNavigation.isReady())
    rootNavigation.navigate('Tabs', { screen: 'Activity' }, { pop: true });
};
