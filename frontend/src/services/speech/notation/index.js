import el from './el';
import en from './en';

export const NOTATIONS = { el, en };

/** Other spellings of the keys of `units`. Case matters: "Mg" is magnesium and "21G" a gauge. */
export const UNIT_ALIASES = {
  μg: 'mcg',
  ug: 'mcg',
  Kg: 'kg',
  μL: 'mcL',
  μl: 'mcL',
  ml: 'mL',
  dl: 'dL',
  l: 'L',
  lt: 'L',
  μmol: 'umol',
  meq: 'mEq',
  iu: 'IU',
  'mm Hg': 'mmHg',
  '° C': '°C',
  ºC: '°C',
  '℃': '°C',
  m2: 'm²',
  mm3: 'mm³',
  sec: 's',
  hr: 'h',
  hrs: 'h',
};

/** Symbols with another meaning unless a number or a rate accompanies them: "L" is also "left". */
export const AMBIGUOUS_SYMBOLS = ['g', 'L', 'l', 'lt', 'U', 'h', 's', 'ms', 'sec', 'min', 'm2'];

/** Read letter by letter in both languages. An engine may otherwise read "IV" as "four". */
export const INITIALISMS = ['SpO2', 'SaO2', 'PaO2', 'PaCO2', 'FiO2', 'IV', 'IM'];
