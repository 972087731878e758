/** The safety notices. The sign-in screen shows each summary, and Profile the full text. */
export const SAFETY_NOTICES = [
  { key: 'common.notices.ai', icon: 'sparkles-outline', tone: 'primary' },
  { key: 'common.notices.medical', icon: 'medkit-outline', tone: 'source' },
];
