import NoticesScreen from './NoticesScreen';
import ProfileScreen from './ProfileScreen';

export const tabRoute = {
  name: 'Profile',
  component: ProfileScreen,
  icon: 'person',
  labelKey: 'common.tabs.profile',
};

export const stackRoutes = [{ name: 'Notices', component: NoticesScreen }];
