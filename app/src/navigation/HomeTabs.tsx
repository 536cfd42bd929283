import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useNotificationTaps } from '../contexts';
import { ActivityScreen } from '../screens/Activity';
import { MeScreen } from '../screens/Me';
import { useIsDesk } from '../utils/useIsDesk';
import { showActivity } from './container';
import { FloatingTabBar, tabOptions } from './FloatingTabBar';
import type { RootScreenProps, TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

export const HomeTabs = ({ navigation }: RootScreenProps<'Tabs'>): ReactElement => {
  const isDesk = useIsDesk();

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
      <Tabs.Screen name="Me" component={MeScreen} options={tabOptions('Me', 'account-circle')} />
    </Tabs.Navigator>
  );
};
