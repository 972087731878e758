import { useEffect, useEffectEvent, useRef } from 'react';

/** One page of a pdf.js document, drawn `width` CSS pixels wide. */
export default function PdfPage({ pdf, pageNumber, top, width, height, onError }) {
  const canvasRef = useRef(null);
  const handleError = useEffectEvent((error) => onError?.(error));

  useEffect(() => {
    let isCancelled = false;
    let renderTask = null;

    async function renderPage() {
      const page = await pdf.getPage(pageNumber);
      if (isCancelled) {
        return;
      }
      const scale = (width * window.devicePixelRatio) / page.getViewport({ scale: 1 }).width;
      const viewport = page.getViewport({ scale });
      const canvas = canvasRef.current;
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      renderTask = page.render({ canvas, viewport });
      await renderTask.promise;
      canvas.dataset.rendered = 'true';
    }

    renderPage().catch((error) => {
      if (!isCancelled) {
        handleError(error);
      }
    });
    return () => {
      isCancelled = true;
      renderTask?.cancel();
    };
  }, [pdf, pageNumber, width]);

  return (
    <canvas
      ref={canvasRef}
      data-testid={`pdf-page-${pageNumber}`}
      style={{ ...canvasStyle, top, width, height }}
    />
  );
}

const canvasStyle = { position: 'absolute', objectFit: 'contain', background: 'white' };
