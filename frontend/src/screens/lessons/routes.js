import LessonPlayerScreen from './LessonPlayerScreen';

export const tabRoute = null;

export const stackRoutes = [
  {
    name: 'LessonPlayer',
    component: LessonPlayerScreen,
    // The back swipe would compete with the swipe to the previous slide.
    options: { animation: 'fade', gestureEnabled: false },
  },
];
