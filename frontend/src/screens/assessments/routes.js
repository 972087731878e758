import AssessmentIntroScreen from './AssessmentIntroScreen';
import AttemptResultScreen from './AttemptResultScreen';
import AttemptScreen from './AttemptScreen';

export const tabRoute = null;

export const stackRoutes = [
  { name: 'AssessmentIntro', component: AssessmentIntroScreen },
  // Leaving asks for confirmation, which a back swipe would have to snap back for.
  { name: 'Attempt', component: AttemptScreen, options: { gestureEnabled: false } },
  { name: 'AttemptResult', component: AttemptResultScreen },
];
