import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { isAfter } from 'date-fns/isAfter';
import { useEffect } from 'react';

import { fetchCourseProgress, fetchWeek } from '../api/progress';
import { courseKeys } from './courses';

const progressKeys = {
  all: ['progress'],
  week: ['progress', 'week'],
  course: (courseId) => ['progress', 'course', courseId],
};

/** Prefixes of every query that activity or a completed item makes stale. */
export const PROGRESS_QUERY_KEYS = [courseKeys.list, progressKeys.all];

/** `options` are those of `queryClient.invalidateQueries`. */
export function invalidateProgress(queryClient, options) {
  return Promise.all(
    PROGRESS_QUERY_KEYS.map((queryKey) => queryClient.invalidateQueries({ queryKey }, options)),
  );
}

export function useWeek() {
  return useQuery({ queryKey: progressKeys.week, queryFn: fetchWeek });
}

/** Refetches progress when the screen gains focus, the day changes or the next deadline passes. */
export function useWeekRefetch(week, now) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const today = now.toDateString();
  const isDeadlinePast = Boolean(week?.nextDeadline) && isAfter(now, week.nextDeadline.dueAt);

  useEffect(() => {
    // On mount the queries are already fetching, and those requests are kept.
    if (isFocused) invalidateProgress(queryClient, { cancelRefetch: false });
  }, [queryClient, isFocused, today, isDeadlinePast]);
}

export function useCourseProgress(courseId) {
  return useQuery({
    queryKey: progressKeys.course(courseId),
    queryFn: () => fetchCourseProgress(courseId),
  });
}
