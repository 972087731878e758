import { MarkedTokenizer } from 'react-native-marked';

import { LETTER } from './characterClasses';

// ">5 mmol/L" and "> 38 °C" are comparisons; "> 1. Wash" is a quoted list.
const COMPARISON_LINE = /^ {0,3}>(?! \d+[.)] ) ?(?:=|[-−.]?\d)/m;
const MULTIPLICATION = new RegExp(
  String.raw`(?<=${LETTER}|[\d)%])\*(?=${LETTER}|[\d(])|(?<=\d)\*\*(?=\d)`,
  'g',
);
const LINK_TARGET = /^(?:[a-z]+:|www\.|[/#])/i;

/**
 * Disables the Markdown rules that delete characters from clinical text. A rule that returns
 * undefined does not match, so the lexer keeps its source as text.
 */
export default class ClinicalTokenizer extends MarkedTokenizer {
  /** "Na <a and K >5" contains no tag. */
  tag() {}

  html() {}

  /** "5~10 mg every 4~6 h" contains no strikethrough. */
  del() {}

  /** "[1]: 5mg" is not a link definition, which would be hidden. */
  def() {}

  blockquote(source) {
    const comparisonIndex = source.search(COMPARISON_LINE);
    return super.blockquote(comparisonIndex === -1 ? source : source.slice(0, comparisonIndex));
  }

  /** The asterisks of "2*3*4" neither open nor close emphasis. */
  emStrong(source, maskedSource, previousCharacter) {
    if (!/^[*_]/.test(source)) return undefined;
    const masked = maskedSource.replace(MULTIPLICATION, (match) => 'x'.repeat(match.length));
    const isMultiplication = masked[masked.length - source.length] === 'x';
    return isMultiplication ? undefined : super.emStrong(source, masked, previousCharacter);
  }

  /** "[Na+](mmol/L)" is not a link, whose target would be hidden. */
  link(source) {
    const token = super.link(source);
    return token?.type === 'link' && !LINK_TARGET.test(token.href) ? undefined : token;
  }
}
