import * as assessments from '../screens/assessments/routes';
import * as courses from '../screens/courses/routes';
import * as home from '../screens/home/routes';
import * as labs from '../screens/labs/routes';
import * as lessons from '../screens/lessons/routes';
import * as profile from '../screens/profile/routes';
import * as search from '../screens/search/routes';
import * as tutor from '../screens/tutor/routes';

// In tab order.
const AREAS = [home, courses, tutor, labs, profile, lessons, assessments, search];

export const tabRoutes = AREAS.map((area) => area.tabRoute).filter(Boolean);
export const stackRoutes = AREAS.flatMap((area) => area.stackRoutes);
