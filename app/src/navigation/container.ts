import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootRoutes } from './routes';

/** For navigating from outside a screen: the activity strip, a tapped notification. */
export const rootNavigation = createNavigationContainerRef<RootRoutes>();
