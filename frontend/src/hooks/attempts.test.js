import { useQueryClient } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { renderHookWithProviders } from '../../testing';
import { buildAssessment, buildResult, stubAttemptRoutes } from '../../testing/assessments';
import { useStartAttempt } from './attempts';
import { conversationKeys } from './conversations';

describe('useStartAttempt', () => {
  it.each([
    ['attempt-0', false],
    ['attempt-of-another-assessment', true],
  ])('on a retake, keeps a cached conversation about %s: %s', async (parentId, isKept) => {
    stubAttemptRoutes();
    const assessment = buildAssessment({ attempts: [buildResult({ id: 'attempt-0' })] });
    const { result } = await renderHookWithProviders(() => ({
      queryClient: useQueryClient(),
      startMutation: useStartAttempt(assessment),
    }));
    const { queryClient, startMutation } = result.current;
    const queryKey = conversationKeys.messages('conversation-1');
    queryClient.setQueryData(queryKey, { pages: [{ items: [{ context: { parentId } }] }] });

    await act(() => startMutation.mutateAsync());

    expect(queryClient.getQueryData(queryKey) !== undefined).toBe(isKept);
  });
});
