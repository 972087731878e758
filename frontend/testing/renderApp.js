import RootNavigator from '../src/navigation/RootNavigator';
import { tabRoutes } from '../src/navigation/routes';
import { renderWithProviders } from './render';

function buildNavigationState(name, params) {
  if (tabRoutes.some((tabRoute) => tabRoute.name === name)) {
    return { routes: [{ name: 'MainTabs', state: { routes: [{ name, params }] } }] };
  }
  return { index: 1, routes: [{ name: 'MainTabs' }, { name, params }] };
}

/**
 * Renders the whole app at the tab or stack screen `route`, with the options of
 * `renderWithProviders`. It is not exported from index.js because it loads every screen.
 */
export function renderApp({ route, params, ...options } = {}) {
  const initialState = route && buildNavigationState(route, params);
  return renderWithProviders(<RootNavigator initialState={initialState} />, {
    ...options,
    statuses: ['signedIn', 'signedOut'],
  });
}
