import CourseDetailScreen from './CourseDetailScreen';
import CourseListScreen from './CourseListScreen';

export const tabRoute = {
  name: 'Courses',
  component: CourseListScreen,
  icon: 'book',
  labelKey: 'common.tabs.courses',
};

export const stackRoutes = [{ name: 'CourseDetail', component: CourseDetailScreen }];
