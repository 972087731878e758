import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Platform, View } from 'react-native';

import {
  flushUpdates,
  pressButton,
  renderWithProviders,
  setAppState,
  setOnline,
} from '../../../testing';
import { useReadAloud, useSpokenBlockIndex } from '../../hooks/readAloud';
import MarkdownText from '../markdown/MarkdownText';
import ReadAloudBar from './ReadAloudBar';
import SpeakerButton from './SpeakerButton';

const Stack = createStackNavigator();
const navigationRef = createNavigationContainerRef();
const handleSecondAnswerRender = jest.fn();
let speechEngine;
let audio;

function Answer({ id, markdown }) {
  const { isReading, toggleReading } = useReadAloud({ id, markdown });
  return (
    <>
      <MarkdownText markdown={markdown} highlightedBlockIndex={useSpokenBlockIndex(id)} />
      <SpeakerButton isReading={isReading} onPress={toggleReading} />
    </>
  );
}

function AnswersScreen() {
  return (
    <>
      <Answer id="first" markdown={'- Sit.\n- Inflate.\n- Deflate.'} />
      <Profiler id="second" onRender={handleSecondAnswerRender}>
        <Answer id="second" markdown="Listen. Record." />
      </Profiler>
      <ReadAloudBar />
    </>
  );
}

/** Starts the first answer that is not being read. */
async function startReading() {
  fireEvent.press(screen.getAllByRole('button', { name: 'Read aloud' })[0]);
  await flushUpdates();
}

function getSpokenTexts() {
  return speechEngine.speak.mock.calls.map(([text]) => text);
}

function emitEngineEvent(callbackName, callIndex = -1) {
  const [, options] = speechEngine.speak.mock.calls.at(callIndex);
  return act(async () => options[callbackName]());
}

function expectIdlePlayer() {
  expect(screen.queryByRole('button', { name: 'Stop reading' })).not.toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
}

beforeEach(async () => {
  const { services } = await renderWithProviders(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="Answers" component={AnswersScreen} />
        <Stack.Screen name="Other" component={View} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  ({ speechEngine, audio } = services);
});

describe('while reading', () => {
  beforeEach(startReading);

  it('speaks the next sentence when one ends', async () => {
    await emitEngineEvent('onDone');

    expect(getSpokenTexts()).toEqual(['Sit.', 'Inflate.']);
  });

  it('shows the progress', async () => {
    await emitEngineEvent('onDone');

    expect(screen.getByText('Reading aloud · 2 of 3')).toBeOnTheScreen();
  });

  it('highlights the current list item', async () => {
    await emitEngineEvent('onDone');

    expect(screen.getByTestId('highlighted-block')).toHaveTextContent('Inflate.');
  });

  it('does not re-render another answer', async () => {
    handleSecondAnswerRender.mockClear();

    await emitEngineEvent('onDone');

    expect(handleSecondAnswerRender).not.toHaveBeenCalled();
  });

  it('closes after the last sentence', async () => {
    await emitEngineEvent('onDone');
    await emitEngineEvent('onDone');
    await emitEngineEvent('onDone');

    expectIdlePlayer();
  });

  it.each(['Stop reading', 'Close the player'])('stops on "%s"', async (name) => {
    await pressButton(name);

    expect(speechEngine.stop).toHaveBeenCalledTimes(1);
    expectIdlePlayer();
  });

  it('stops the current speech before another answer starts', async () => {
    await startReading();

    expect(getSpokenTexts()).toEqual(['Sit.', 'Listen.']);
    expect(speechEngine.stop.mock.invocationCallOrder[0]).toBeLessThan(
      speechEngine.speak.mock.invocationCallOrder[1],
    );
  });

  it.each(['onDone', 'onStopped', 'onError'])('ignores a late %s', async (callbackName) => {
    await startReading();

    await emitEngineEvent(callbackName, 0);

    expect(getSpokenTexts()).toEqual(['Sit.', 'Listen.']);
    expect(screen.getByText('Reading aloud · 1 of 2')).toBeOnTheScreen();
  });

  it('stops when another screen opens', async () => {
    await act(async () => navigationRef.navigate('Other'));

    expect(speechEngine.stop).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['on "Pause"', () => pressButton('Pause')],
    ['in the background', () => setAppState('background')],
  ])('pauses %s', async (cause, triggerPause) => {
    await triggerPause();

    expect(speechEngine.stop).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Paused · 1 of 3')).toBeOnTheScreen();
  });

  it('pauses when the system stops the utterance', async () => {
    await emitEngineEvent('onStopped');

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  it('continues while the app is inactive', async () => {
    await setAppState('inactive');

    expect(speechEngine.stop).not.toHaveBeenCalled();
  });

  it('resumes at the start of the paused sentence', async () => {
    await emitEngineEvent('onDone');
    await pressButton('Pause');

    await pressButton('Resume');

    expect(getSpokenTexts()).toEqual(['Sit.', 'Inflate.', 'Inflate.']);
  });

  it('repeats the sentence at each speed in turn', async () => {
    await pressButton('Reading speed: 1×');
    await pressButton('Reading speed: 1.25×');
    await pressButton('Reading speed: 1.5×');

    expect(speechEngine.speak.mock.calls.map(([, { rate }]) => rate)).toEqual([1, 1.25, 1.5, 0.75]);
  });

  it('stays paused when the speed changes', async () => {
    await pressButton('Pause');

    await pressButton('Reading speed: 1×');

    expect(getSpokenTexts()).toEqual(['Sit.']);
  });

  it('resets with a message after an engine error', async () => {
    await emitEngineEvent('onError');

    expect(screen.getByText(/couldn’t read this aloud/)).toBeOnTheScreen();
    expectIdlePlayer();
  });
});

it('speaks offline', async () => {
  await setOnline(false);

  await startReading();

  expect(getSpokenTexts()).toEqual(['Sit.']);
});

it('stays silent when stopped before the engine has listed its voices', async () => {
  let resolveVoices;
  speechEngine.getAvailableVoicesAsync.mockReturnValue(
    new Promise((resolve) => {
      resolveVoices = resolve;
    }),
  );
  await startReading();
  await pressButton('Stop reading');

  await act(async () => resolveVoices([{ language: 'en-US' }]));

  expect(getSpokenTexts()).toEqual([]);
});

it('speaks, with a silent mode hint on iOS, if the audio session fails', async () => {
  audio.setAudioModeAsync.mockRejectedValue(new Error('setCategory failed'));

  await startReading();

  expect(getSpokenTexts()).toEqual(['Sit.']);
  expect(screen.queryAllByText(/silent mode/).length).toBe(Platform.OS === 'ios' ? 1 : 0);
});

describe('without a voice for the language', () => {
  beforeEach(async () => {
    speechEngine.getAvailableVoicesAsync.mockResolvedValueOnce([{ language: 'el-GR' }]);
    await startReading();
  });

  it('does not speak in another language', () => {
    expect(getSpokenTexts()).toEqual([]);
    expectIdlePlayer();
  });

  it('says how to install one', () => {
    const expected = Platform.select({
      ios: /no English voice.*Spoken Content/,
      android: /no English voice.*Text-to-speech output/,
    });

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  it('speaks once the voice is installed', async () => {
    await startReading();

    expect(getSpokenTexts()).toEqual(['Sit.']);
  });
});
