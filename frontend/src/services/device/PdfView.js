import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;
const MAX_SCALE = 4;

/**
 * A local PDF with continuous scrolling and pinch zoom. It opens at `page` (1-based), and zooms to
 * `scale` (1 to 4) when that changes.
 */
export default function PdfView({ uri, page = 1, scale = 1, onPageChange, onError }) {
  const [visiblePage, setVisiblePage] = useState(page);

  // Any prop change reloads the document, and iOS then scrolls to the native `page` prop. That prop
  // therefore follows `visiblePage` only when `scale` changes.
  const [viewport, setViewport] = useState({ page, scale });
  if (viewport.scale !== scale) setViewport({ page: visiblePage, scale });

  // iOS also scrolls to it on every resize, so the view must not shrink when a sibling grows.
  const [minHeight, setMinHeight] = useState();

  function handleLayout({ nativeEvent }) {
    if (!minHeight) setMinHeight(nativeEvent.layout.height);
  }

  function handlePageChange(newPage) {
    setVisiblePage(newPage);
    onPageChange?.(newPage);
  }

  return (
    <View testID="pdf-frame" onLayout={handleLayout} style={[styles.frame, { minHeight }]}>
      <Pdf
        source={{ uri }}
        page={viewport.page}
        scale={viewport.scale}
        maxScale={MAX_SCALE}
        fitPolicy={FIT_WIDTH}
        trustAllCerts={false}
        renderActivityIndicator={() => null}
        onPageChanged={handlePageChange}
        onError={onError}
        style={styles.pdf}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
