import { useTranslation } from 'react-i18next';

import { CONTEXT_TYPES } from '../../services/tutor/contexts';
import { createThemedStyles } from '../../styles';
import RowGroup from '../lists/RowGroup';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

/** One-tap questions from `[{type, context}]`. `onSelect` receives `{text, context}`. */
export default function SuggestionList({ suggestions, disabled, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderSuggestion({ type, context }) {
    const text = t(`tutor.suggestions.${type}`, { title: context?.title });
    return (
      <Touchable
        key={type}
        disabled={disabled}
        onPress={() => onSelect({ text, context })}
        style={[styles.row, disabled && styles.disabled]}
      >
        <Icon name={context ? CONTEXT_TYPES[type].icon : 'calendar-outline'} color="primary" />
        <AppText variant="secondary" weight="semibold" style={styles.text}>
          {text}
        </AppText>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Touchable>
    );
  }

  return <RowGroup>{suggestions.map(renderSuggestion)}</RowGroup>;
}

const useStyles = createThemedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingLeft: theme.spacing.lg,
    paddingRight: theme.spacing.md,
    paddingVertical: theme.spacing.md,
  },
  text: { flex: 1, letterSpacing: -0.15 },
  disabled: { opacity: theme.disabledOpacity },
}));
