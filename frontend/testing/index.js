export { pressButton, pressControl, pullToRefresh } from './actions';
export { advanceTime, flushUpdates, getJanuaryTime, NOW } from './clock';
export { setAppState, setDeviceLanguage, setOnline } from './fakeDevice';
export { stubCancelledLogin, stubHostedLogin } from './fakeHostedLogin';
export { isScreenKeptAwake } from './fakeKeepAwake';
export { createHttpError, createNetworkError, server } from './fakeServer';
export { createFakeServices } from './fakeServices';
export { renderHookWithProviders, renderWithProviders } from './render';
export { buildProfile, buildTokenResponse, buildTokens, STUDENT_ID } from './students';
