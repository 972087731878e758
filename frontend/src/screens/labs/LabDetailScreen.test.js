import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, flushUpdates, pressButton, server, setOnline } from '../../../testing';
import { buildLab, stubLabs } from '../../../testing/labs';
import { renderApp } from '../../../testing/renderApp';
import { MAX_REFETCH_DELAY_MS } from '../../hooks/labSync';

const DETAIL_ROUTE = { route: 'LabDetail', params: { labId: 'lab-1' } };
const VIEW_ROUTE = 'PUT /labs/lab-1/briefing-view';
const COMPLETION_ROUTE = 'PUT /labs/lab-1/completion';

async function openLab(fields) {
  stubLabs([buildLab(fields)]);
  const view = await renderApp(DETAIL_ROUTE);
  await screen.findByRole('heading', { name: /Step 1|Briefing not yet available/ });
  await flushUpdates();
  return view;
}

async function changeLabsOnServer(labs) {
  stubLabs(labs);
  await server.emitEvent({ type: 'labs.changed' });
  await advanceTime(MAX_REFETCH_DELAY_MS);
}

describe('the deck', () => {
  it('exposes only the current card to a screen reader', async () => {
    await openLab();

    expect(screen.getAllByRole('heading', { name: /Step/ }).length).toBe(1);
  });

  it.each([
    [[], '1/3'],
    [['Previous'], '1/3'],
    [['Next', 'Next'], '3/3'],
    [['Next', 'Next', 'Previous'], '2/3'],
  ])('follows the buttons %j to %s', async (buttonNames, expectedCounter) => {
    await openLab();

    for (const name of buttonNames) await pressButton(name);

    expect(screen.getByText(expectedCounter)).toBeOnTheScreen();
  });

  it.each([
    ['released', State.END, '2/3'],
    ['cancelled', State.CANCELLED, '1/3'],
  ])('settles after a %s swipe', async (_, finalState, expectedCounter) => {
    await openLab();
    const drag = { translationX: -300, velocityX: 0 };
    const events = [State.BEGAN, State.ACTIVE, finalState].map((state) => ({ state, ...drag }));

    await act(async () => fireGestureHandler(getByGestureTestId('deck-swipe'), events));
    await flushUpdates();

    expect(screen.getByText(expectedCounter)).toBeOnTheScreen();
  });

  it.each([
    ['increment', 'Card 2 of 3: Step 2'],
    ['decrement', 'Card 1 of 3: Step 1'],
  ])('follows the screen reader action %s', async (actionName, expectedText) => {
    await openLab();
    const control = screen.getByLabelText('Briefing cards');

    fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } });

    expect(control).toHaveAccessibilityValue({ text: expectedText });
  });

  it('announces the card that Next shows', async () => {
    await openLab();

    await pressButton('Next');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Card 2 of 3: Step 2',
    );
  });

  it('shows the last card when an update removes the current one', async () => {
    await openLab();
    await pressButton('Next');
    await pressButton('Next');

    await changeLabsOnServer([buildLab({ briefingItemCount: 2, briefingVersion: 2 })]);

    expect(await screen.findByText('2/2')).toBeOnTheScreen();
  });
});

describe('the briefing', () => {
  it('is a plain page when it has one item', async () => {
    await openLab({ briefingItemCount: 1 });

    expect(screen.queryByLabelText('Briefing cards')).not.toBeOnTheScreen();
  });

  it('records one view however many cards are read', async () => {
    await openLab();

    await pressButton('Next');

    expect(server.getRequests(VIEW_ROUTE)).toHaveLength(1);
  });

  it('records no view while it is not available', async () => {
    await openLab({ briefingItemCount: 0 });

    expect(server.getRequests(VIEW_ROUTE)).toEqual([]);
  });

  it('opens offline after a restart without having been opened before', async () => {
    stubLabs([buildLab()]);
    const { services, unmount } = await renderApp({ route: 'Profile' });
    await flushUpdates();
    unmount();
    await setOnline(false);

    await renderApp({ ...DETAIL_ROUTE, services });

    expect(await screen.findByLabelText('Illustration: Step 1')).toBeOnTheScreen();
  });

  it('is replaced by a notice when the lab is withdrawn', async () => {
    await openLab();

    await changeLabsOnServer([]);

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  it('opens an image full screen', async () => {
    await openLab();

    await pressButton('View the image full screen');

    expect(screen.getByText('Pinch or double-tap to zoom')).toBeOnTheScreen();
  });

  it('reads the current card aloud', async () => {
    const { services } = await openLab();
    await pressButton('Next');

    await pressButton('Read aloud');

    expect(services.speechEngine.speak.mock.calls[0][0]).toMatch(/^Step 2/);
  });

  it('stops reading when the card changes', async () => {
    await openLab();
    await pressButton('Read aloud');
    const pauseButton = screen.getByRole('button', { name: 'Pause' });

    await pressButton('Next');

    expect(pauseButton).not.toBeOnTheScreen();
  });
});

describe('completion', () => {
  it('can be undone', async () => {
    await openLab({ briefingItemCount: 1 });

    await pressButton('Mark as completed');
    await pressButton('Undo');

    const sentValues = server.getRequests(COMPLETION_ROUTE).map(({ body }) => body.isCompleted);
    expect(sentValues).toEqual([true, false]);
  });

  it('shows at once offline', async () => {
    await openLab({ briefingItemCount: 0 });
    await setOnline(false);

    await pressButton('Mark as completed');

    expect(screen.getByText('Completed')).toBeOnTheScreen();
  });

  it('is sent on reconnection with the time it was made', async () => {
    await openLab({ briefingItemCount: 0 });
    await setOnline(false);
    const changedAt = new Date().toISOString();
    await pressButton('Mark as completed');
    await advanceTime(10_000);

    await setOnline(true);

    expect(server.getRequests(COMPLETION_ROUTE)[0].body).toEqual({ isCompleted: true, changedAt });
  });

  it.each([
    ['reverted', 'Mark as completed'],
    ['reported', /That lab is no longer available/],
  ])('is %s when the server refuses it', async (_, expectedText) => {
    await openLab({ briefingItemCount: 0 });
    server.stubError(COMPLETION_ROUTE, 404, { code: 'not_found' });

    await pressButton('Mark as completed');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
