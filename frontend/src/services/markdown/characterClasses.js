// Fragments for `new RegExp`. JavaScript's \w and \b cover only ASCII, so they miss Greek.
export const GREEK_LETTER = '[ΆΈ-ώ]';
export const LETTER = '[A-Za-zµÀ-ÖØ-öø-ÿΆΈ-ώ]';
export const LOWERCASE_LETTER = '[a-zά-ώ]';
export const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
