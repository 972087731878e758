import { useMutation } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteAccount, fetchDataExport, fetchProfile, patchProfile } from '../api/profile';
import i18n, { getDeviceLanguage } from '../config/i18n';
import { useServices } from '../context/ServicesProvider';
import { useSession, useStudentSession } from '../context/SessionProvider';
import { DELETION_REQUESTED_KEY } from '../services/session/sessionStore';
import { defineWrite, useOptimisticQuery, useQueuedWrite } from './writeQueue';

const PROFILE_KEY = ['profile'];

const profileWrite = defineWrite({
  type: 'profile.update',
  send: ({ payload }) => patchProfile(payload),
  getOptimisticUpdates: ({ payload }) => [
    { queryKey: PROFILE_KEY, update: (profile) => ({ ...profile, ...payload }) },
  ],
});

export function useProfile() {
  return useOptimisticQuery({ queryKey: PROFILE_KEY, queryFn: fetchProfile });
}

/** Returns a function that saves `{locale?, explainStyle?, remindersEnabled?}`, offline too. */
export function useUpdateProfile() {
  return useQueuedWrite(profileWrite);
}

export function useLanguage() {
  const { status, setSignInLanguage } = useSession();
  const { language } = useTranslation().i18n;
  const updateProfile = useUpdateProfile();

  function changeLanguage(locale) {
    i18n.changeLanguage(locale);
    if (status === 'signedIn') {
      updateProfile({ locale });
    } else {
      setSignInLanguage(locale);
    }
  }

  return { language, changeLanguage };
}

/**
 * Shows the app in the student's saved language, else the one chosen on the sign-in screen (which
 * is then saved), else the phone's if it is supported, else the institution's.
 */
export function useAccountLanguageSync() {
  const { signInLanguage, setSignInLanguage } = useSession();
  const { tokenLocale } = useStudentSession();
  const { data: profile } = useProfile();
  const updateProfile = useUpdateProfile();

  const savedLanguage = profile ? profile.locale : tokenLocale;
  const language =
    savedLanguage ?? signInLanguage ?? getDeviceLanguage() ?? profile?.institution.defaultLocale;

  useLayoutEffect(() => {
    if (language && language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  }, [language]);

  useEffect(() => {
    if (!profile || !signInLanguage) {
      return;
    }
    if (!profile.locale) {
      updateProfile({ locale: signInLanguage });
    }
    setSignInLanguage(null);
  }, [profile, signInLanguage, setSignInLanguage, updateProfile]);
}

export function useExportData() {
  const { shareSheet } = useServices();
  const { signal } = useStudentSession();
  return useMutation({
    mutationFn: async () => {
      const json = JSON.stringify(await fetchDataExport(), null, 2);
      const fileName = `chiron-data-${lightFormat(new Date(), 'yyyy-MM-dd')}.json`;
      if (!signal.aborted) {
        await shareSheet.shareJsonFile({ fileName, json });
      }
    },
  });
}

/**
 * Deletes the account and clears the phone. That unmounts the calling screen, so react-query skips
 * the callbacks given to `mutate`; pass `onSuccess` here instead.
 */
export function useDeleteAccount({ onSuccess } = {}) {
  const { signOut, studentSession } = useSession();
  return useMutation({
    mutationFn: async () => {
      await studentSession.storage.setItem(DELETION_REQUESTED_KEY, true);
      await deleteAccount();
      await signOut();
    },
    onSuccess,
  });
}
