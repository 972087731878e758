import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { createThemedStyles, useAppTheme } from '../../styles';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';

// The field is in a header, which does not scroll.
const MAX_FONT_SCALE = 1.4;

export default function SearchField({ control, name, maxLength, onClear }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const { colors } = useAppTheme();
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <Icon name="search-outline" color="muted" />
      <TextInput
        ref={ref}
        autoFocus
        role="searchbox"
        aria-label={t('common.search')}
        placeholder={t('common.search')}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={maxLength}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={20}
          color="muted"
          label={t('search.clear')}
          onPress={onClear}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.background,
  },
  // No lineHeight: iOS misaligns the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: theme.minTouchSize,
    paddingLeft: theme.spacing.sm,
    fontFamily: theme.typography.body.fontFamily,
    fontSize: theme.typography.body.fontSize,
    color: theme.colors.text,
  },
}));
