import i18n from '../config/i18n';
import { getErrorMessage } from './errorMessages';

describe('getErrorMessage', () => {
  beforeEach(() => i18n.changeLanguage('en'));

  it.each([
    ['en', 'Chiron is taking too long to respond. Try again in a moment.'],
    ['el', 'Το Chiron αργεί να απαντήσει. Δοκίμασε ξανά σε λίγο.'],
  ])('translates the error code into %s', async (language, expected) => {
    await i18n.changeLanguage(language);

    expect(getErrorMessage({ code: 'timeout' })).toBe(expected);
  });

  it.each([[{ code: 'unlisted_code' }], [new TypeError('value is undefined')], [null]])(
    'returns the generic message for %p',
    (error) => {
      expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
    },
  );
});
