export const INSTITUTION_NAME = 'Demo School of Health Sciences';
export const DEMO_NOTICES = { en: 'Demo material', el: 'Υλικό επίδειξης (Demo material)' };
