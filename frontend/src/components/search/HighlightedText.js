import { Text } from 'react-native';

import { createThemedStyles } from '../../styles';

/** Renders `segments` (`[{text, isMatch}]`) inside a parent Text, whose style it inherits. */
export default function HighlightedText({ segments }) {
  const styles = useStyles();

  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} testID="search-match" style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const useStyles = createThemedStyles((theme) => ({
  match: {
    fontFamily: theme.fontFamilies.bold,
    color: theme.colors.primary,
    backgroundColor: theme.colors.primaryTint,
  },
}));
