import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import DocumentPages from '../../components/documents/DocumentPages';
import DownloadProgress from '../../components/documents/DownloadProgress';
import SnippetPanel from '../../components/documents/SnippetPanel';
import IconButton from '../../components/ui/IconButton';
import PlaceholderView from '../../components/ui/PlaceholderView';
import QueryView from '../../components/ui/QueryView';
import StackScreen from '../../components/ui/StackScreen';
import { useSnackbar } from '../../context/SnackbarProvider';
import { useCourses } from '../../hooks/courses';
import { useDocumentFile } from '../../hooks/documents';

const ZOOMED_SCALE = 2;

/** Params: `{citations, citationIndex}` for an answer's sources, or `{documentId, page?}`. */
export default function DocumentViewerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const { citations } = route.params;
  const [citationIndex, setCitationIndex] = useState(route.params.citationIndex);
  const citation = citations?.[citationIndex];
  const { documentId, page: targetPage = 1 } = citation ?? route.params;

  const [visiblePage, setVisiblePage] = useState(targetPage);
  const [jumpCount, setJumpCount] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const { document, fileQuery, progress } = useDocumentFile(documentId);
  const { data: courses } = useCourses();
  const isMissing = fileQuery.error?.code === 'not_found';

  // A missing source that the student stepped to shows its error here, beside the other sources.
  const shouldReturnToChat = isMissing && citation !== undefined && jumpCount === 0;
  useEffect(() => {
    if (shouldReturnToChat) {
      showMessage(t('tutor.viewer.missingTitle'));
      navigation.goBack();
    }
  }, [shouldReturnToChat, navigation, showMessage, t]);

  function handleSelectCitation(index) {
    setCitationIndex(index);
    setVisiblePage(citations[index].page);
    setJumpCount(jumpCount + 1);
  }

  const zoomButton = (
    <IconButton
      icon={isZoomed ? 'contract-outline' : 'expand-outline'}
      label={t(isZoomed ? 'tutor.viewer.zoomOut' : 'tutor.viewer.zoomIn')}
      onPress={() => setIsZoomed(!isZoomed)}
    />
  );

  return (
    <StackScreen
      title={document?.title ?? citation?.documentTitle}
      subtitle={courses?.find(({ id }) => id === document?.courseId)?.title}
      titleLineCount={1}
      leftAction="close"
      rightAction={fileQuery.data !== undefined && !isMissing && zoomButton}
      hasBottomInset={!citation}
    >
      <View style={styles.document}>
        {isMissing ? (
          <PlaceholderView
            icon="document-outline"
            tone="error"
            title={t('tutor.viewer.missingTitle')}
            message={t('tutor.viewer.missingMessage')}
          />
        ) : (
          <QueryView query={fileQuery} skeleton={<DownloadProgress progress={progress} />}>
            {(uri) => (
              <DocumentPages
                // PdfView ignores an unchanged `page`, so a jump back to it needs a new instance.
                key={jumpCount}
                uri={uri}
                initialPage={targetPage}
                visiblePage={visiblePage}
                pageCount={document.pageCount}
                scale={isZoomed ? ZOOMED_SCALE : 1}
                onPageChange={setVisiblePage}
              />
            )}
          </QueryView>
        )}
      </View>
      {citation && (
        <SnippetPanel
          citations={citations}
          citationIndex={citationIndex}
          isOnCitedPage={visiblePage === citation.page}
          onSelect={handleSelectCitation}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  document: { flex: 1 },
});
