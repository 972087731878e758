import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import CompletenessNotice from '../../components/assessments/CompletenessNotice';
import QuestionControls from '../../components/assessments/QuestionControls';
import QuestionView from '../../components/assessments/QuestionView';
import ReviewView from '../../components/assessments/ReviewView';
import SubmissionView from '../../components/assessments/SubmissionView';
import Button from '../../components/ui/Button';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import StackScreen from '../../components/ui/StackScreen';
import WakeLock from '../../components/ui/WakeLock';
import { buildQuestionList, isUnanswered } from '../../services/assessments/questionList';
import AttemptTimer from './AttemptTimer';

/** The question, review and submission steps. They share a route, and so one timer. */
export default function ActiveAttempt({ attempt, draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const questions = buildQuestionList(attempt.questions, draft.answers);
  const [index, setIndex] = useState(() => Math.max(0, questions.findIndex(isUnanswered)));
  const [isReviewing, setIsReviewing] = useState(false);
  const [isSubmitDialogVisible, setIsSubmitDialogVisible] = useState(false);
  const [leaveAction, setLeaveAction] = useState(null);
  const { isSaved, isConnected, isSubmitting, isTimeUp, deadlineAt } = draft;
  const hasTimer = attempt.isTimed && deadlineAt !== null && !isTimeUp;

  // A submission continues in the background, so leaving it needs no confirmation.
  usePreventRemove(!isSubmitting, ({ data }) => {
    if (isReviewing) setIsReviewing(false);
    else setLeaveAction(data.action);
  });

  function showQuestion(questionIndex) {
    const { number, stem } = questions[questionIndex];
    setIndex(questionIndex);
    setIsReviewing(false);
    AccessibilityInfo.announceForAccessibility(
      `${t('assessments.questionNumber', { number })}. ${stem}`,
    );
  }

  function handleSubmitConfirm() {
    setIsSubmitDialogVisible(false);
    draft.requestSubmit();
  }

  function handleLeaveConfirm() {
    setLeaveAction(null);
    navigation.dispatch(leaveAction);
  }

  function getStepProps() {
    if (isSubmitting) {
      return {
        title: t('assessments.intro.title'),
        leftAction: 'close',
        children: (
          <SubmissionView
            isConnected={isConnected}
            isTimeUp={isTimeUp}
            hasAnswersAtRisk={!isSaved && deadlineAt !== null}
          />
        ),
      };
    }
    if (isReviewing) {
      return {
        title: t('assessments.review.title'),
        children: (
          <ReviewView
            questions={questions}
            isSaved={isSaved}
            isConnected={isConnected}
            onQuestionPress={showQuestion}
          />
        ),
        actions: (
          <Button
            label={t('assessments.review.submit')}
            onPress={() => setIsSubmitDialogVisible(true)}
          />
        ),
      };
    }
    return {
      title: t('assessments.question.title', { number: index + 1, total: questions.length }),
      leftAction: 'close',
      children: (
        <QuestionView
          question={questions[index]}
          questionCount={questions.length}
          isSaved={isSaved}
          isConnected={isConnected}
          onChange={(change) => draft.changeAnswer(questions[index].id, change)}
        />
      ),
      actions: (
        <QuestionControls
          index={index}
          questionCount={questions.length}
          onIndexChange={showQuestion}
          onReviewPress={() => setIsReviewing(true)}
        />
      ),
    };
  }

  return (
    <>
      {hasTimer && <WakeLock />}
      <StackScreen
        {...getStepProps()}
        rightAction={hasTimer && <AttemptTimer deadlineAt={deadlineAt} />}
      />
      <ConfirmDialog
        visible={isSubmitDialogVisible && !isSubmitting}
        icon="paper-plane-outline"
        title={t('assessments.review.confirmTitle')}
        message={t('assessments.review.confirmMessage')}
        confirmLabel={t('assessments.review.submit')}
        onConfirm={handleSubmitConfirm}
        onDismiss={() => setIsSubmitDialogVisible(false)}
      >
        <CompletenessNotice questions={questions} />
      </ConfirmDialog>
      <ConfirmDialog
        visible={leaveAction !== null && !isSubmitting}
        icon="exit-outline"
        title={t('assessments.leave.title')}
        message={t(attempt.isTimed ? 'assessments.leave.timed' : 'assessments.leave.untimed')}
        confirmLabel={t('assessments.leave.confirm')}
        cancelLabel={t('assessments.leave.cancel')}
        onConfirm={handleLeaveConfirm}
        onDismiss={() => setLeaveAction(null)}
      />
    </>
  );
}
