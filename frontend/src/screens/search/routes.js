import SearchScreen from './SearchScreen';

export const tabRoute = null;

export const stackRoutes = [{ name: 'Search', component: SearchScreen }];
