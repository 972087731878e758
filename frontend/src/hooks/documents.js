import { useQuery } from '@tanstack/react-query';

import { fetchCourseDocuments, fetchDocument } from '../api/documents';
import { useMediaFile } from './media';
import { useIsOnline } from './useIsOnline';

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

function useDocument(documentId) {
  return useQuery({
    queryKey: documentKeys.detail(documentId),
    queryFn: () => fetchDocument(documentId),
  });
}

/**
 * A document and its downloaded PDF. `fileQuery` is QueryView's `query` for both requests together,
 * and its `data` is the file's local URI.
 */
export function useDocumentFile(documentId) {
  const isOnline = useIsOnline();
  const documentQuery = useDocument(documentId);
  const document = documentQuery.data;
  const file = useMediaFile(document?.storageKey ?? null);
  // A cached record outlives a failed refetch, unless the document was deleted.
  const isRecordUsable = document !== undefined && documentQuery.error?.code !== 'not_found';
  const error = isRecordUsable ? file.error : documentQuery.error;

  return {
    document,
    progress: file.progress,
    fileQuery: {
      data: file.uri ?? undefined,
      error,
      isError: error !== null,
      isPaused: !isOnline && (!isRecordUsable || error !== null),
      refetch: isRecordUsable ? file.retry : documentQuery.refetch,
    },
  };
}
