import { openContext } from './contexts';

function createNavigation(previousRoute) {
  return {
    getState: () => ({ routes: [previousRoute, { name: 'Chat' }] }),
    goBack: jest.fn(),
    navigate: jest.fn(),
  };
}

describe('openContext', () => {
  it.each([
    ['slide', 'LessonPlayer', { lessonId: 'parent', slideId: 'item' }],
    ['lesson', 'LessonPlayer', { lessonId: 'item' }],
    ['lab', 'LabDetail', { labId: 'item' }],
    ['question', 'AttemptResult', { attemptId: 'parent' }],
  ])('opens a %s in %s', (type, routeName, params) => {
    const navigation = createNavigation({ name: 'LabDetail', params: { labId: 'other' } });

    openContext(navigation, { type, id: 'item', parentId: 'parent' });

    expect(navigation.navigate).toHaveBeenCalledWith(routeName, params);
  });

  it('goes back when the chat was opened from the item', () => {
    const navigation = createNavigation({ name: 'LabDetail', params: { labId: 'item' } });

    openContext(navigation, { type: 'lab', id: 'item' });

    expect(navigation.goBack).toHaveBeenCalled();
  });
});
