import LabDetailScreen from './LabDetailScreen';
import LabImageScreen from './LabImageScreen';
import LabListScreen from './LabListScreen';

export const tabRoute = {
  name: 'Labs',
  component: LabListScreen,
  icon: 'flask',
  labelKey: 'common.tabs.labs',
};

export const stackRoutes = [
  { name: 'LabDetail', component: LabDetailScreen },
  {
    name: 'LabImage',
    component: LabImageScreen,
    // The back swipe would compete with panning a zoomed image.
    options: { animation: 'fade', gestureEnabled: false },
  },
];
