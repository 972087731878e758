import { act, fireEvent, screen } from '@testing-library/react-native';

import { server, setOnline } from '../../../testing';
import { renderApp } from '../../../testing/renderApp';
import {
  buildCitation,
  buildMessages,
  renderChat,
  stubConversation,
  waitForRequestBodies,
} from '../../../testing/tutor';

const DOCUMENT_ROUTE = 'GET /documents/document-1';
const FILE_ROUTE = 'GET /media/document-1.pdf';
const MISSING_TITLE = 'This document is no longer available';
const CITATIONS = [
  buildCitation(),
  buildCitation({ documentId: 'document-2', page: 4, snippet: 'Warfarin prevents clots.' }),
];

function stubDocument(id) {
  const storageKey = `${id}.pdf`;
  server.stub(`GET /documents/${id}`, { id, title: id, storageKey, pageCount: 24 });
  server.stub(`GET /media/${storageKey}`, {});
}

function renderViewer(options) {
  const params = { citations: CITATIONS, citationIndex: 0 };
  return renderApp({ route: 'DocumentViewer', params, ...options });
}

function findPdfView() {
  return screen.findByTestId('pdf-view');
}

beforeEach(() => {
  stubDocument('document-1');
  stubDocument('document-2');
  stubConversation(buildMessages({ id: 'question-1' }, { text: 'Yes. [1]', citations: CITATIONS }));
});

describe('DocumentViewerScreen', () => {
  it.each(['Source 1: Vital Signs, page 12', 'Open source 1'])(
    'opens at the cited page from "%s"',
    async (label) => {
      await renderChat();

      fireEvent.press(screen.getByLabelText(label));

      expect(await findPdfView()).toHaveProp('page', 12);
    },
  );

  it('opens a course document at its first page, without a snippet', async () => {
    await renderViewer({ params: { documentId: 'document-1' } });

    expect(await screen.findByLabelText('Page 1 of 24')).toBeVisible();
    expect(screen.queryByText(/Cited on page/)).not.toBeOnTheScreen();
  });

  it('updates the indicator, and not the page prop, while scrolling', async () => {
    await renderViewer();

    fireEvent(await findPdfView(), 'pageChange', 13);

    expect(screen.getByLabelText('Page 13 of 24')).toBeVisible();
    expect(await findPdfView()).toHaveProp('page', 12);
  });

  it('reopens the file at the cited page on request', async () => {
    await renderViewer();
    const scrolledView = await findPdfView();
    fireEvent(scrolledView, 'pageChange', 13);

    fireEvent.press(screen.getByText('Back to page 12'));

    expect(scrolledView).not.toBeOnTheScreen();
    expect(screen.getByText('Cited on page 12')).toBeVisible();
  });

  it('steps to a source in another document', async () => {
    await renderViewer();
    const firstUri = (await findPdfView()).props.uri;

    fireEvent.press(screen.getByLabelText('Next source'));

    expect(await findPdfView()).toHaveProp('page', 4);
    expect(await findPdfView()).not.toHaveProp('uri', firstUri);
    expect(screen.getByText('“Warfarin prevents clots.”')).toBeVisible();
  });

  it('zooms without a pinch', async () => {
    await renderViewer();

    fireEvent.press(await screen.findByLabelText('Zoom in'));

    expect(await findPdfView()).toHaveProp('scale', 2);
  });

  it('shows the progress of the download', async () => {
    server.stubPending(FILE_ROUTE);
    await renderViewer();
    await waitForRequestBodies(FILE_ROUTE);
    const [{ onProgress }] = server.getRequests(FILE_ROUTE);

    act(() => onProgress({ bytesWritten: 40, totalBytes: 100 }));

    expect(screen.getByText('Downloading · 40%')).toBeVisible();
  });

  it('opens a viewed document after a restart offline', async () => {
    const { services, unmount } = await renderViewer();
    await findPdfView();
    unmount();
    await setOnline(false);

    await renderViewer({ services });

    expect(await findPdfView()).toHaveProp('page', 12);
  });

  it('says that an unviewed document is not saved while offline', async () => {
    await setOnline(false);

    await renderViewer();

    expect(await screen.findByText('Not saved on this phone yet')).toBeVisible();
  });

  it('reports a file that cannot be rendered', async () => {
    await renderViewer();

    fireEvent(await findPdfView(), 'error', new Error('Invalid PDF'));

    expect(screen.getByText('This document didn’t open')).toBeVisible();
  });

  it.each([DOCUMENT_ROUTE, FILE_ROUTE])('returns to the chat when %s is 404', async (route) => {
    server.stubError(route, 404, { code: 'not_found' });
    await renderChat();

    fireEvent.press(screen.getByLabelText('Open source 1'));

    expect(await screen.findByText(MISSING_TITLE)).toBeOnTheScreen();
    expect(await screen.findByLabelText('Your question')).toBeOnTheScreen();
  });

  it('stays open when the student steps to a missing source', async () => {
    server.stubError('GET /documents/document-2', 404, { code: 'not_found' });
    await renderViewer();
    await findPdfView();

    fireEvent.press(screen.getByLabelText('Next source'));

    expect(await screen.findByText(MISSING_TITLE)).toBeVisible();
    expect(screen.getByLabelText('Previous source')).toBeEnabled();
  });
});
