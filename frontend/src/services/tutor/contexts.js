/** What the app shows and opens for each type of item that a question can be about. */
export const CONTEXT_TYPES = {
  slide: {
    icon: 'easel-outline',
    routeName: 'LessonPlayer',
    idParam: 'lessonId',
    getParams: ({ id, parentId }) => ({ lessonId: parentId, slideId: id }),
  },
  lesson: {
    icon: 'play-circle-outline',
    routeName: 'LessonPlayer',
    idParam: 'lessonId',
    getParams: ({ id }) => ({ lessonId: id }),
  },
  lab: {
    icon: 'flask-outline',
    routeName: 'LabDetail',
    idParam: 'labId',
    getParams: ({ id }) => ({ labId: id }),
  },
  question: {
    icon: 'help-circle-outline',
    routeName: 'AttemptResult',
    idParam: 'attemptId',
    getParams: ({ parentId }) => ({ attemptId: parentId }),
  },
};

/** Opens the item of `context`. If the chat was opened from that item, it goes back to it. */
export function openContext(navigation, context) {
  const { routeName, idParam, getParams } = CONTEXT_TYPES[context.type];
  const params = getParams(context);
  const previousRoute = navigation.getState().routes.at(-2);

  if (previousRoute?.name === routeName && previousRoute.params[idParam] === params[idParam]) {
    navigation.goBack();
  } else {
    navigation.navigate(routeName, params);
  }
}
