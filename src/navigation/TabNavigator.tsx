import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { HomeScreen } from '../screens/accounts/HomeScreen';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { ApprovalsScreen } from '../screens/orders/ApprovalsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useAppSelector } from '../store/hooks';
import { selectIsApprover } from '../store/selectors';
import type { TabParamList } from '../types/navigation';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const isApprover = useAppSelector(selectIsApprover);
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Accounts" component={HomeScreen} />
      {isApprover && (
        <>
          <Tab.Screen
            name="Approvals"
            component={ApprovalsScreen}
            initialParams={{ listFilter: 'toSign' }}
          />
          <Tab.Screen name="Alerts" component={AlertsScreen} />
        </>
      )}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
