import { createEmitter } from '../src/services/emitter';

function createFakePlayer(source, options) {
  const statusEvents = createEmitter();

  // As on a phone, a released player throws.
  function updatePlayer(fields) {
    if (player.isReleased) throw new Error('The audio player was used after release().');
    Object.assign(player, fields);
  }

  const player = {
    source,
    options,
    playing: false,
    paused: true,
    isReleased: false,
    playbackRate: 1,
    currentTime: 0,
    duration: 0,
    addListener: (eventName, listener) => ({ remove: statusEvents.subscribe(listener) }),
    play: () => updatePlayer({ playing: true, paused: false }),
    pause: () => updatePlayer({ playing: false, paused: true }),
    seekTo: async (currentTime) => updatePlayer({ currentTime }),
    setPlaybackRate: (playbackRate) => updatePlayer({ playbackRate }),
    remove: () => updatePlayer({}),
    release: () => updatePlayer({ isReleased: true }),

    /** Applies `fields` to the player, and reports its status as the native module would. */
    emitStatus({ didJustFinish = false, isBuffering = false, error = null, ...fields }) {
      Object.assign(player, fields);
      const { playing, currentTime, duration } = player;
      statusEvents.emit({ playing, currentTime, duration, didJustFinish, isBuffering, error });
    },
  };
  return player;
}

/** A counterpart of `services.audio`. `players` holds each player that it has created. */
export function createFakeAudio() {
  const players = [];
  return {
    players,
    setAudioModeAsync: jest.fn(async () => {}),
    createAudioPlayer(source, options) {
      players.push(createFakePlayer(source, options));
      return players.at(-1);
    },
  };
}
