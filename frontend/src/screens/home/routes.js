import ActivityScreen from './ActivityScreen';
import HomeScreen from './HomeScreen';
import WeekItemsScreen from './WeekItemsScreen';

export const tabRoute = {
  name: 'Home',
  component: HomeScreen,
  icon: 'home',
  labelKey: 'common.tabs.home',
};

export const stackRoutes = [
  { name: 'WeekItems', component: WeekItemsScreen },
  { name: 'Activity', component: ActivityScreen },
];
