import { useQuery } from '@tanstack/react-query';

import { fetchCourseDocuments, fetchDocument } from '../api/documents';

const documentKeys = {
  courseList: (courseId) => ['documents', 'course', courseId],
  detail: (documentId) => ['documents', 'detail', documentId],
};

export function useCourseDocuments(courseId) {
  return useQuery({
    queryKey: documentKeys.courseList(courseId),
    queryFn: () => fetchCourseDocuments(courseId),
  });
}

export function useDocument(documentId) {
  return useQuery({
    queryKey: documentKeys.detail(documentId),
    queryFn: () => fetchDocument(documentId),
  });
}
