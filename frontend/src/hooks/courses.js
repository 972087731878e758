import { useQuery } from '@tanstack/react-query';

import { fetchCourses } from '../api/courses';

export const courseKeys = { list: ['courses'] };

export function useCourses() {
  return useQuery({ queryKey: courseKeys.list, queryFn: fetchCourses });
}
