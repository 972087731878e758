import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;
const MAX_SCALE = 4;

/**
 * A local PDF with continuous scrolling and pinch zoom.
 *
 * The view moves to `page` (1-based) and zooms to `scale` (1 to 4) when either changes. Android
 * reloads the document on every change, so never feed `onPageChange`'s value back into `page`.
 */
export default function PdfView({
  uri,
  page = 1,
  scale = 1,
  onPageChange,
  onLoad,
  onError,
  style,
}) {
  return (
    <Pdf
      source={{ uri }}
      page={page}
      scale={scale}
      maxScale={MAX_SCALE}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      renderActivityIndicator={() => null}
      onLoadComplete={(pageCount) => onLoad?.(pageCount)}
      onPageChanged={(visiblePage) => onPageChange?.(visiblePage)}
      onError={onError}
      style={[styles.pdf, style]}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
