import AssessmentIntroScreen from '../screens/assessments/AssessmentIntroScreen';
import AttemptResultScreen from '../screens/assessments/AttemptResultScreen';
import AttemptScreen from '../screens/assessments/AttemptScreen';
import CourseDetailScreen from '../screens/courses/CourseDetailScreen';
import CourseListScreen from '../screens/courses/CourseListScreen';
import ActivityScreen from '../screens/home/ActivityScreen';
import HomeScreen from '../screens/home/HomeScreen';
import WeekItemsScreen from '../screens/home/WeekItemsScreen';
import LabDetailScreen from '../screens/labs/LabDetailScreen';
import LabImageScreen from '../screens/labs/LabImageScreen';
import LabListScreen from '../screens/labs/LabListScreen';
import LessonPlayerScreen from '../screens/lessons/LessonPlayerScreen';
import NoticesScreen from '../screens/profile/NoticesScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';
import SearchScreen from '../screens/search/SearchScreen';
import ChatScreen from '../screens/tutor/ChatScreen';
import ConversationListScreen from '../screens/tutor/ConversationListScreen';
import DocumentViewerScreen from '../screens/tutor/DocumentViewerScreen';

export const tabRoutes = [
  { name: 'Home', component: HomeScreen, icon: 'home', labelKey: 'common.tabs.home' },
  { name: 'Courses', component: CourseListScreen, icon: 'book', labelKey: 'common.tabs.courses' },
  {
    name: 'Tutor',
    component: ConversationListScreen,
    icon: 'chatbubbles',
    labelKey: 'common.tabs.tutor',
  },
  { name: 'Labs', component: LabListScreen, icon: 'flask', labelKey: 'common.tabs.labs' },
  { name: 'Profile', component: ProfileScreen, icon: 'person', labelKey: 'common.tabs.profile' },
];

export const stackRoutes = [
  { name: 'AssessmentIntro', component: AssessmentIntroScreen },
  // Leaving asks for confirmation, which a back swipe would have to snap back for.
  { name: 'Attempt', component: AttemptScreen, options: { gestureEnabled: false } },
  { name: 'AttemptResult', component: AttemptResultScreen },
  { name: 'CourseDetail', component: CourseDetailScreen },
  { name: 'WeekItems', component: WeekItemsScreen },
  { name: 'Activity', component: ActivityScreen },
  {
    name: 'LabDetail',
    component: LabDetailScreen,
    // The back swipe starts only in the margin. Its default 50 points would overlap the deck's card.
    options: { gestureResponseDistance: 16 },
  },
  {
    name: 'LabImage',
    component: LabImageScreen,
    // The back swipe would compete with panning a zoomed image.
    options: { animation: 'fade', gestureEnabled: false },
  },
  {
    name: 'LessonPlayer',
    component: LessonPlayerScreen,
    // The back swipe would compete with the swipe to the previous slide.
    options: { animation: 'fade', gestureEnabled: false },
  },
  { name: 'Notices', component: NoticesScreen },
  { name: 'Search', component: SearchScreen },
  { name: 'Chat', component: ChatScreen },
  {
    name: 'DocumentViewer',
    component: DocumentViewerScreen,
    // The dismiss gesture would compete with scrolling and panning the page.
    options: { gestureEnabled: false },
  },
];
