import i18n from '../config/i18n';

/** Translates an API error's `code` into the current language. Unknown codes get a generic message. */
export function getErrorMessage(error) {
  return i18n.t([`errors.${error?.code}`, 'errors.unknown']);
}
