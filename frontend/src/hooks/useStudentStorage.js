import { useStudentSession } from '../context/SessionProvider';

/**
 * The student's key-value storage: `{getKeys, getItem, setItem, removeItem}`. It survives restarts
 * and an expired sign-in, and is cleared at sign-out or when another student signs in.
 */
export function useStudentStorage() {
  return useStudentSession().storage;
}
