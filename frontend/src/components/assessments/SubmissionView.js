import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator } from 'react-native';

import { createThemedStyles, useAppTheme } from '../../styles';
import Notice from '../ui/Notice';
import PlaceholderView from '../ui/PlaceholderView';

const APPEARANCES = {
  sending: { icon: 'cloud-upload-outline', tone: 'primary' },
  waiting: { icon: 'cloud-offline-outline', tone: 'warning' },
};

/** Replaces the questions from the moment of submission until the server confirms it. */
export default function SubmissionView({ isConnected, isTimeUp, hasAnswersAtRisk }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const status = isConnected ? 'sending' : 'waiting';
  const title = t(`assessments.submission.${isTimeUp ? 'timeUp' : status}Title`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <PlaceholderView
      {...APPEARANCES[status]}
      title={title}
      message={t(`assessments.submission.${status}`)}
    >
      {isConnected && (
        <ActivityIndicator aria-hidden color={colors.primary} style={styles.footer} />
      )}
      {!isConnected && hasAnswersAtRisk && (
        <Notice tone="warning" style={styles.footer}>
          {t('assessments.submission.deadlineWarning')}
        </Notice>
      )}
    </PlaceholderView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  footer: { alignSelf: 'stretch', marginTop: theme.spacing.md },
}));
