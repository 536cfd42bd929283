import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useNotificationTaps } from '../contexts';
import { ActivityScreen } from '../screens/Activity';
import { MeScreen } from '../screens/Me';
import { useIsManager } from '../utils/sessionHooks';
import { useIsDesk } from '../utils/useIsDesk';
import { AdminScreen } from './adminScreens';
import { showActivity } from './container';
import { FloatingTabBar, tabOptions } from './FloatingTabBar';
import type { RootScreenProps, TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

export const HomeTabs = ({ navigation }: RootScreenProps<'Tabs'>): ReactElement => {
  const isDesk = useIsDesk();
  const isManager = useIsManager();

  useNotificationTaps(target => {
    if (target.kind === 'activity') showActivity();
    if (target.kind === 'alert') navigation.navigate('AlertDetail', { alertId: target.alertId });
  });

  return (
    <Tabs.Navigator
      tabBar={props => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isDesk ? 'left' : 'bottom' }}
    >
      <Tabs.Screen
        name="Activity"
        component={ActivityScreen}
        options={tabOptions('Activity', 'bell')}
      />
      {isManager && (
        <Tabs.Screen name="Admin" component={AdminScreen} options={tabOptions('Admin', 'cog')} />
      )}
      <Tabs.Screen name="Me" component={MeScreen} options={tabOptions('Me', 'account-circle')} />
    </Tabs.Navigator>
  );
};
