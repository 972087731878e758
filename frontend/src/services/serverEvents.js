import { focusManager, onlineManager } from '@tanstack/react-query';

import { buildApiUrl } from '../api/httpClient';
import { getBackoffDelay } from './backoff';
import { subscribeToDeviceState } from './deviceState';
import { createEmitter } from './emitter';

const TOKEN_REFUSED_CLOSE_CODE = 4401;

/** Keeps `/ws` open while the app is online and in the foreground, until `signal` aborts. */
export function openServerEvents({ tokenManager, signal }) {
  const events = createEmitter();
  let activeSocket = null;
  let retryCount = 0;
  let retryTimer;

  function closeSocket() {
    clearTimeout(retryTimer);
    if (activeSocket) {
      Object.assign(activeSocket, { onopen: null, onmessage: null, onclose: null });
      activeSocket.close();
      activeSocket = null;
    }
  }

  function openSocket() {
    clearTimeout(retryTimer);
    const socket = new WebSocket(buildApiUrl('/ws').replace(/^http/, 'ws'));
    activeSocket = socket;
    let accessToken = null;

    socket.onopen = async () => {
      try {
        accessToken = await tokenManager.getAccessToken();
        socket.send(JSON.stringify({ token: accessToken }));
      } catch {
        socket.close();
      }
    };
    socket.onmessage = ({ data }) => {
      const event = JSON.parse(data);
      if (event.type === 'ready') {
        retryCount = 0;
      }
      events.emit(event);
    };
    socket.onclose = ({ code }) => {
      if (code === TOKEN_REFUSED_CLOSE_CODE) {
        tokenManager.expireAccessToken(accessToken);
      }
      activeSocket = null;
      retryTimer = setTimeout(updateConnection, getBackoffDelay(retryCount));
      retryCount += 1;
    };
  }

  function updateConnection() {
    if (signal.aborted || !onlineManager.isOnline() || !focusManager.isFocused()) {
      closeSocket();
    } else if (!activeSocket) {
      openSocket();
    }
  }

  subscribeToDeviceState(updateConnection, signal);
  signal.addEventListener('abort', closeSocket);
  updateConnection();

  return { subscribe: events.subscribe };
}
