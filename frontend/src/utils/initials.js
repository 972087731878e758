const GREEK_TONOS = /(?<=[Α-Ω])\u0301/g;

/** Returns the initials of the first and last words of `displayName`. Greek initials take no accent. */
export function getInitials(displayName) {
  const [firstWord, ...otherWords] = displayName.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map(([initial]) => initial)
    .join('')
    .toUpperCase()
    .normalize('NFD')
    .replace(GREEK_TONOS, '')
    .normalize('NFC');
}
