import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {ActivitiesScreen} from '../activities/ActivitiesScreen';
import {CoursesScreen} from '../courses/CoursesScreen';
import {DashboardScreen} from '../dashboard/DashboardScreen';
import {ReportsScreen} from '../reports/ReportsScreen';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator();

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Activities" component={ActivitiesScreen} />
      <Tab.Screen name="Courses" component={CoursesScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
    </Tab.Navigator>
  );
}
