import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import QuestionField from '../../components/tutor/QuestionField';
import ActionBar from '../../components/ui/ActionBar';
import AppText, { MAX_BAR_FONT_SCALE } from '../../components/ui/AppText';
import ChipRow from '../../components/ui/ChipRow';
import { useProfile, useUpdateProfile } from '../../hooks/profile';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createThemedStyles } from '../../styles';

const EXPLAIN_STYLES = ['concise', 'steps', 'detailed'];

/** The bar under a chat. With `onStop`, a Stop button replaces Send. */
export default function ChatComposer({ draft, onChangeDraft, canSend = true, onSend, onStop }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { data: profile } = useProfile();
  const updateProfile = useUpdateProfile();

  function handleSend(text) {
    // The keyboard would cover half of the answer.
    Keyboard.dismiss();
    onSend(text);
    onChangeDraft('');
  }

  return (
    <ActionBar style={styles.bar}>
      <ChipRow
        label={t('tutor.composer.style')}
        options={EXPLAIN_STYLES.map((value) => ({ value, label: t(`tutor.styles.${value}`) }))}
        value={profile?.explainStyle}
        onChange={(explainStyle) => updateProfile({ explainStyle })}
        selectedVariant="tonal"
        contentContainerStyle={styles.styleOptions}
      />
      <QuestionField
        value={draft}
        onChangeText={onChangeDraft}
        canSend={canSend && isOnline}
        onSend={handleSend}
        onStop={onStop}
        style={styles.inset}
      />
      {!isKeyboardVisible && (
        <AppText
          variant="caption"
          color="muted"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={[styles.inset, styles.disclaimer]}
        >
          {t('tutor.composer.disclaimer')}
        </AppText>
      )}
    </ActionBar>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bar: { gap: 2, paddingHorizontal: 0, paddingTop: 5 },
  styleOptions: { gap: 6, paddingHorizontal: 10 },
  inset: { marginHorizontal: theme.spacing.lg },
  disclaimer: { marginTop: 6 },
}));
