import App from 'chiron-app/App';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import browserServices from './services/browserServices';

// In Chromium, NetInfo listens only to `navigator.connection`, which can miss these two events.
for (const eventType of ['online', 'offline']) {
  window.addEventListener(eventType, () =>
    navigator.connection?.dispatchEvent(new Event('change')),
  );
}

// The sign-in popup only hands its result to the window that opened it, and runs no second app.
const isSignInPopup = maybeCompleteAuthSession().type === 'success';
if (!isSignInPopup) {
  registerRootComponent(() => <App services={browserServices} />);
}
