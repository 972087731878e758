import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Importing the worker module makes pdf.js run it in this thread, with no separate script to serve.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import PdfPage from './PdfPage';

const PAGE_GAP = 10;
const DOUBLE_CLICK_SCALE = 2;

/** Returns `{pdf, aspectRatio}` once loaded. Every page is laid out in the first page's shape. */
function usePdfDocument({ uri, onError }) {
  const [pdfDocument, setPdfDocument] = useState(null);
  const handleError = useEffectEvent((error) => onError?.(error));

  useEffect(() => {
    const loadingTask = getDocument({ url: uri, verbosity: VerbosityLevel.ERRORS });

    async function loadDocument() {
      const pdf = await loadingTask.promise;
      const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
      setPdfDocument({ uri, pdf, aspectRatio: width / height });
    }

    loadDocument().catch((error) => {
      if (!loadingTask.destroyed) {
        handleError(error);
      }
    });
    return () => {
      loadingTask.destroy();
    };
  }, [uri]);

  return pdfDocument?.uri === uri ? pdfDocument : null;
}

/** A scrolling column that draws only the pages in view and their neighbours. */
function PdfPageList({ pdf, aspectRatio, layout, page, scale, onPageChange, onError }) {
  const targetPage = Math.min(Math.max(page, 1), pdf.numPages);
  const scrollerRef = useRef(null);
  // The scroll position in pages rather than pixels, so that it survives zooming.
  const pageOffsetRef = useRef(0);
  const [currentPage, setCurrentPage] = useState(targetPage);
  const [isMagnified, setIsMagnified] = useState(false);
  const handlePageChange = useEffectEvent((pageNumber) => onPageChange?.(pageNumber));

  const pageWidth = layout.width * scale * (isMagnified ? DOUBLE_CLICK_SCALE : 1);
  const pageHeight = Math.round(pageWidth / aspectRatio);
  const rowHeight = pageHeight + PAGE_GAP;
  // The last page can scroll to the top too, so that it can become the current page.
  const contentHeight = (pdf.numPages - 1) * rowHeight + Math.max(pageHeight, layout.height);
  const visiblePageCount = Math.ceil(layout.height / rowHeight);
  const pageNumbers = Array.from({ length: pdf.numPages }, (_, index) => index + 1).filter(
    (pageNumber) => Math.abs(pageNumber - currentPage) <= visiblePageCount,
  );

  useLayoutEffect(() => {
    pageOffsetRef.current = targetPage - 1;
  }, [targetPage]);

  useLayoutEffect(() => {
    scrollerRef.current.scrollTop = pageOffsetRef.current * rowHeight;
  }, [targetPage, rowHeight]);

  useEffect(() => {
    handlePageChange(currentPage);
  }, [currentPage]);

  function handleScroll(event) {
    pageOffsetRef.current = event.currentTarget.scrollTop / rowHeight;
    setCurrentPage(Math.min(Math.round(pageOffsetRef.current) + 1, pdf.numPages));
  }

  return (
    <div
      ref={scrollerRef}
      data-testid="pdf-view"
      onScroll={handleScroll}
      onDoubleClick={() => setIsMagnified(!isMagnified)}
      style={styles.scroller}
    >
      <div style={{ position: 'relative', width: pageWidth, height: contentHeight }}>
        {pageNumbers.map((pageNumber) => (
          <PdfPage
            key={pageNumber}
            pdf={pdf}
            pageNumber={pageNumber}
            top={(pageNumber - 1) * rowHeight}
            width={pageWidth}
            height={pageHeight}
            onError={onError}
          />
        ))}
      </div>
    </div>
  );
}

/** The app's `PdfView` on pdf.js. A double click stands in for the pinch gesture. */
export default function PdfView({ uri, page = 1, scale = 1, onPageChange, onError }) {
  const pdfDocument = usePdfDocument({ uri, onError });
  const [layout, setLayout] = useState(null);

  return (
    <View style={styles.container} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      {pdfDocument && layout?.width > 0 && (
        <PdfPageList
          pdf={pdfDocument.pdf}
          aspectRatio={pdfDocument.aspectRatio}
          layout={layout}
          page={page}
          scale={scale}
          onPageChange={onPageChange}
          onError={onError}
        />
      )}
    </View>
  );
}

const styles = {
  container: { flex: 1 },
  scroller: { position: 'absolute', inset: 0, overflow: 'auto', scrollbarWidth: 'none' },
};
