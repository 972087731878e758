import { useQueryClient } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { flushUpdates, renderHookWithProviders, server } from '../../testing';
import { buildAssessment, buildResult, stubAttemptRoutes } from '../../testing/assessments';
import { dumpStorage } from '../../testing/session';
import { useAttempt, useAttemptDraft, useLatestAttemptId, useStartAttempt } from './attempts';
import { conversationKeys } from './conversations';

describe('useStartAttempt', () => {
  it('on a retake, removes the answer keys that the question screen loaded', async () => {
    stubAttemptRoutes();
    server.stub('GET /attempts/attempt-0', buildResult({ id: 'attempt-0' }));
    const { services, unmount } = await renderHookWithProviders(() => useAttempt('attempt-0'));
    await waitFor(async () => expect(await dumpStorage()).toContain('Explanation 1'));
    unmount();
    const assessment = buildAssessment({ attempts: [{ id: 'attempt-0', state: 'submitted' }] });
    const { result } = await renderHookWithProviders(() => useStartAttempt(assessment), {
      services,
    });

    await act(() => result.current.mutateAsync());

    expect(await dumpStorage()).not.toContain('Explanation 1');
  });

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

describe('useLatestAttemptId', () => {
  async function renderAttempt() {
    stubAttemptRoutes();
    const { result } = await renderHookWithProviders(() => {
      useAttempt('attempt-1');
      return { draft: useAttemptDraft('attempt-1'), latestId: useLatestAttemptId() };
    });
    await flushUpdates();
    return result;
  }

  it('returns the attempt in progress', async () => {
    const result = await renderAttempt();

    expect(result.current.latestId).toBe('attempt-1');
  });

  it('returns undefined after the submission', async () => {
    const result = await renderAttempt();

    await act(async () => result.current.draft.requestSubmit());

    expect(result.current.latestId).toBeUndefined();
  });
});
