const ITEM_ROUTES = {
  lesson: { name: 'LessonPlayer', idParameter: 'lessonId' },
  lab: { name: 'LabDetail', idParameter: 'labId' },
  assessment: { name: 'AssessmentIntro', idParameter: 'assessmentId' },
};

export function openItem(navigation, { type, id }) {
  const { name, idParameter } = ITEM_ROUTES[type];
  navigation.navigate(name, { [idParameter]: id });
}
