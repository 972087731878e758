import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchAssessment, fetchCourseAssessments } from '../api/assessments';

// setTimeout overflows above 24.8 days.
const MAX_REFETCH_DELAY_MS = 60 * 60 * 1000;

export const assessmentKeys = {
  all: ['assessments'],
  list: (courseId) => ['assessments', 'list', courseId],
  detail: (assessmentId) => ['assessments', 'detail', assessmentId],
};

/** The course's assessments by closing time, with those that never close last. */
export function useCourseAssessments(courseId) {
  return useQuery({
    queryKey: assessmentKeys.list(courseId),
    queryFn: () => fetchCourseAssessments(courseId),
  });
}

/** Refetches at `opensAt`, so that a student who waits for an exam can start it on time. */
export function useAssessment(assessmentId) {
  const query = useQuery({
    queryKey: assessmentKeys.detail(assessmentId),
    queryFn: () => fetchAssessment(assessmentId),
    staleTime: 0,
  });
  const { data: assessment, refetch } = query;

  useEffect(() => {
    if (assessment?.availability !== 'not_open') return undefined;
    const delayMs = Date.parse(assessment.opensAt) - Date.parse(assessment.serverTime);
    const timer = setTimeout(() => refetch(), Math.min(delayMs, MAX_REFETCH_DELAY_MS));
    return () => clearTimeout(timer);
  }, [assessment, refetch]);

  return query;
}
