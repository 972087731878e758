import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import AssessmentFacts from '../../components/assessments/AssessmentFacts';
import AttemptHistory from '../../components/assessments/AttemptHistory';
import IntroNotice from '../../components/assessments/IntroNotice';
import ActionBar from '../../components/ui/ActionBar';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import IconTile from '../../components/ui/IconTile';
import { useSnackbar } from '../../context/SnackbarProvider';
import { useAttemptDraft, useStartAttempt } from '../../hooks/attempts';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  findAttemptInProgress,
  findBestAttempt,
  getAssessmentStatus,
  listSubmittedAttempts,
} from '../../services/assessments/assessmentStatus';
import { createThemedStyles } from '../../styles';
import { getErrorMessage } from '../../utils/errorMessages';

export default function AssessmentIntro({ assessment, refreshControl }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMessage } = useSnackbar();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrowLayout();
  const styles = useStyles();
  const startMutation = useStartAttempt(assessment);
  const attemptInProgress = findAttemptInProgress(assessment);
  const draft = useAttemptDraft(attemptInProgress?.id);

  const openAttempt = (attempt) => navigation.navigate('Attempt', { attemptId: attempt.id });
  const openResult = (attempt) => navigation.navigate('AttemptResult', { attemptId: attempt.id });

  function handleStartPress() {
    startMutation.mutate(undefined, {
      onSuccess: openAttempt,
      onError: (error) => showMessage(getErrorMessage(error)),
    });
  }

  function getButtonProps() {
    const isOpen = getAssessmentStatus(assessment) === 'open';
    const bestAttempt = findBestAttempt(assessment);
    if (attemptInProgress) {
      return {
        label: t('assessments.intro.resume'),
        onPress: () => openAttempt(attemptInProgress),
      };
    }
    if (!isOpen && bestAttempt) {
      return { label: t('assessments.intro.viewResult'), onPress: () => openResult(bestAttempt) };
    }
    return {
      label: t(bestAttempt ? 'assessments.intro.retake' : 'assessments.intro.start'),
      disabled: !isOpen || !isOnline,
      loading: startMutation.isPending,
      onPress: handleStartPress,
    };
  }

  return (
    <>
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          {!isNarrow && <IconTile round icon="clipboard" size={88} style={styles.icon} />}
          <AppText role="heading" variant="heading" weight="bold" align="center">
            {assessment.title}
          </AppText>
          <AppText variant="secondary" color="muted" align="center">
            {assessment.courseTitle}
          </AppText>
        </View>
        <AssessmentFacts assessment={assessment} />
        <IntroNotice
          assessment={assessment}
          isSubmitting={draft?.isSubmitting}
          isOnline={isOnline}
        />
        <AttemptHistory attempts={listSubmittedAttempts(assessment)} onAttemptPress={openResult} />
      </ScrollView>
      <ActionBar>
        <Button {...getButtonProps()} />
      </ActionBar>
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  content: { gap: theme.spacing.md, padding: theme.spacing.lg },
  header: { alignItems: 'center', gap: 2, paddingBottom: theme.spacing.md },
  icon: { marginTop: 20, marginBottom: 10 },
}));
