import { Fragment } from 'react';
import { Text, View } from 'react-native';

import { bindNumbersToUnits, isCitation, NO_BREAK_SPACE } from '../../services/markdown/spans';
import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';
import CitationBadge from './CitationBadge';

function getSpanStyle({ isBold, isItalic, isCode }, styles) {
  if (isCode) return styles.code;
  if (isBold) return isItalic ? styles.boldItalic : styles.bold;
  return isItalic ? styles.italic : undefined;
}

/** Renders the spans of one block or table cell. Other props go to AppText. */
export default function InlineText({
  spans,
  isHighlighted,
  hasStreamingDot,
  onCitationPress,
  ...textProps
}) {
  const styles = useStyles();

  return (
    <AppText {...textProps}>
      {bindNumbersToUnits(spans).map((span, index) =>
        isCitation(span) ? (
          <Fragment key={index}>
            {NO_BREAK_SPACE}
            <CitationBadge
              citationIndex={span.citationIndex}
              followsBadge={index > 0 && isCitation(spans[index - 1])}
              onPress={onCitationPress}
            />
          </Fragment>
        ) : (
          <Text
            key={index}
            style={[getSpanStyle(span, styles), isHighlighted && styles.highlighted]}
          >
            {span.text}
          </Text>
        ),
      )}
      {hasStreamingDot && (
        <>
          {NO_BREAK_SPACE}
          <View testID="streaming-dot" style={styles.streamingDot} />
        </>
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bold: { fontFamily: theme.fontFamilies.semibold },
  italic: { fontFamily: theme.fontFamilies.italic },
  boldItalic: { fontFamily: theme.fontFamilies.semiboldItalic },
  code: {
    fontFamily: theme.fontFamilies.monospace,
    fontSize: theme.typography.secondary.fontSize,
    backgroundColor: theme.colors.neutralTint,
  },
  highlighted: { backgroundColor: theme.colors.primaryTint },
  streamingDot: {
    width: 12,
    height: 12,
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.primary,
  },
}));
