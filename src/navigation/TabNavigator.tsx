import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import DonorsScreen from '../screens/donors/DonorsScreen';
import HistoryScreen from '../screens/history/HistoryScreen';
import HomeScreen from '../screens/home/HomeScreen';
import PendingScreen from '../screens/pending/PendingScreen';
import {TabBar} from './TabBar';
import type {TabRoutes} from './types';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): React.JSX.Element {
  return (
    <Tab.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Donors" component={DonorsScreen} />
      <Tab.Screen name="Pending" component={PendingScreen} />
    </Tab.Navigator>
  );
}
