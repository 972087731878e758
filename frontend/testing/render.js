import { act, render, renderHook, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import i18n from '../src/config/i18n';
import AppProviders from '../src/context/AppProviders';
import { useSession } from '../src/context/SessionProvider';
import { readTokens, writeTokens } from '../src/services/session/tokenStorage';
import { setDeviceLanguage } from './fakeDevice';
import { createFakeServices } from './fakeServices';
import { buildTokens } from './students';

/** Like the navigator, renders `children` only while the session is in one of `statuses`. */
function SessionGate({ statuses, onOpen, children }) {
  const isOpen = statuses.includes(useSession().status);
  useEffect(() => {
    if (isOpen) {
      onOpen();
    }
  }, [isOpen, onOpen]);
  return isOpen ? children : null;
}

async function mountInProviders(mount, { isSignedIn = true, language, ...options } = {}) {
  const services = createFakeServices(options.services);
  const { statuses = isSignedIn ? ['signedIn'] : ['signedIn', 'signedOut'] } = options;
  if (language) {
    setDeviceLanguage(language);
    await i18n.changeLanguage(language);
  }
  if (isSignedIn && !(await readTokens(services.secureStore))) {
    await writeTokens(services.secureStore, buildTokens());
  }

  const handleOpen = jest.fn();
  function Wrapper({ children }) {
    return (
      <AppProviders services={services}>
        <SessionGate statuses={statuses} onOpen={handleOpen}>
          {children}
        </SessionGate>
      </AppProviders>
    );
  }
  const view = mount({ wrapper: Wrapper });
  await act(async () => {});
  await waitFor(() => expect(handleOpen).toHaveBeenCalled());
  return Object.assign(view, { services });
}

/**
 * Renders `element` inside the app's real providers, and resolves once the session is restored.
 * To restart the app, unmount the result and render again with its `services`.
 *
 * @param {{services?: object, language?: string, isSignedIn?: boolean, statuses?: string[]}} [options]
 */
export function renderWithProviders(element, options) {
  return mountInProviders((renderOptions) => render(element, renderOptions), options);
}

/** `renderHook`, with the providers and options of `renderWithProviders`. */
export function renderHookWithProviders(useHook, options) {
  return mountInProviders((renderOptions) => renderHook(useHook, renderOptions), options);
}
