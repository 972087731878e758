import { act } from '@testing-library/react-native';

import { flushUpdates, renderHookWithProviders, server } from '../../testing';
import { useAskQuestion } from './chat';
import { useUnsentChangeCount } from './useUnsentChangeCount';

it.each([
  ['service_unavailable', 1],
  ['model_unavailable', 0],
])('counts a question that failed with %s as %i', async (code, expectedCount) => {
  server.stubError('POST /conversations/conversation-1/messages', 503, { code });
  const { result } = await renderHookWithProviders(() => ({
    askQuestion: useAskQuestion(),
    unsentCount: useUnsentChangeCount(),
  }));

  await act(() =>
    result.current.askQuestion({ conversation: { id: 'conversation-1' }, text: 'Why?' }),
  );
  await flushUpdates();

  expect(result.current.unsentCount).toBe(expectedCount);
});
