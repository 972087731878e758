import assessments from './assessments.json';
import auth from './auth.json';
import common from './common.json';
import courses from './courses.json';
import errors from './errors.json';
import home from './home.json';
import labs from './labs.json';
import lessons from './lessons.json';
import profile from './profile.json';
import search from './search.json';
import speech from './speech.json';
import tutor from './tutor.json';

export default {
  assessments,
  auth,
  common,
  courses,
  errors,
  home,
  labs,
  lessons,
  profile,
  search,
  speech,
  tutor,
};
