import { act, screen } from '@testing-library/react-native';

import { renderHookWithProviders, setOnline } from '../../testing';
import { useRefresh } from './useRefresh';

describe('useRefresh', () => {
  async function startPendingRefresh() {
    const { result } = await renderHookWithProviders(() => useRefresh(() => new Promise(() => {})));
    act(() => {
      result.current.startRefresh();
    });
    return result;
  }

  it('is refreshing while the refetch is pending', async () => {
    const result = await startPendingRefresh();

    expect(result.current.isRefreshing).toBe(true);
  });

  it('stops refreshing when the connection drops', async () => {
    const result = await startPendingRefresh();

    await setOnline(false);

    expect(result.current.isRefreshing).toBe(false);
  });

  it('reports the failure of any refetched query', async () => {
    const refetch = async () => [{ isError: false }, { isError: true, error: { code: 'timeout' } }];
    const { result } = await renderHookWithProviders(() => useRefresh(refetch));

    await act(result.current.startRefresh);

    expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
  });

  it('says that a refresh needs a connection while offline', async () => {
    const { result } = await renderHookWithProviders(() => useRefresh(jest.fn()));
    await setOnline(false);

    await act(result.current.startRefresh);

    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  });
});
