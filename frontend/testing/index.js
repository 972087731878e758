export { setAppState, setDeviceLanguage, setOnline } from './fakeDevice';
export { stubCancelledLogin, stubHostedLogin } from './fakeHostedLogin';
export { createHttpError, createNetworkError, server } from './fakeServer';
export { createFakeServices } from './fakeServices';
export { renderHookWithProviders, renderWithProviders } from './render';
export { buildProfile, buildTokenResponse, buildTokens, STUDENT_ID } from './students';
