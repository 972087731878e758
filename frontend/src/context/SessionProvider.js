import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';

import { watchDeviceState } from '../services/deviceState';
import { createSessionStore } from '../services/session/sessionStore';
import { useServices } from './ServicesProvider';

const SessionContext = createContext(null);
const signedOutQueryClient = new QueryClient({ defaultOptions: { queries: { enabled: false } } });

export default function SessionProvider({ children }) {
  const services = useServices();
  const [store] = useState(() => createSessionStore(services));
  const state = useSyncExternalStore(store.subscribe, store.getState);
  const [signInLanguage, setSignInLanguage] = useState(null);

  useEffect(() => {
    watchDeviceState();
    store.restoreSession();
    return store.closeSession;
  }, [store]);

  const session = useMemo(
    () => ({
      ...state,
      studentId: state.studentSession?.studentId ?? null,
      signIn: store.signIn,
      signOut: store.signOut,
      resetSignInState: store.resetSignInState,
      signInLanguage,
      setSignInLanguage,
    }),
    [state, store, signInLanguage],
  );

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={state.studentSession?.queryClient ?? signedOutQueryClient}>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}

/** The sign-in status and its actions. `createSessionStore` documents the states. */
export function useSession() {
  return useContext(SessionContext);
}

/** The signed-in student's resources (see `openStudentSession`), or null when signed out. */
export function useStudentSession() {
  return useSession().studentSession;
}
