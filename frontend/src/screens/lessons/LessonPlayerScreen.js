import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import PlayerSkeleton from '../../components/lessons/PlayerSkeleton';
import DarkThemeScope from '../../components/ui/DarkThemeScope';
import QueryView from '../../components/ui/QueryView';
import StackScreen from '../../components/ui/StackScreen';
import { useLesson } from '../../hooks/lessons';
import LessonFinished from './LessonFinished';
import LessonPlayer from './LessonPlayer';

export default function LessonPlayerScreen({ navigation, route }) {
  const { lessonId, slideId } = route.params;
  const { t } = useTranslation();
  const lessonQuery = useLesson(lessonId);
  const lesson = lessonQuery.data;
  const [isFinished, setIsFinished] = useState(false);

  function handleReplay() {
    navigation.setParams({ slideId: lesson.slides[0].id });
    setIsFinished(false);
  }

  function renderContent() {
    if (!lesson || lessonQuery.error?.code === 'not_found') {
      return (
        <StackScreen title={t('lessons.fallbackTitle')} leftAction="close">
          <QueryView query={lessonQuery} skeleton={<PlayerSkeleton />} />
        </StackScreen>
      );
    }
    if (isFinished) return <LessonFinished lesson={lesson} onReplay={handleReplay} />;
    return (
      <LessonPlayer
        lesson={lesson}
        initialSlideId={slideId}
        onComplete={() => setIsFinished(true)}
      />
    );
  }

  return <DarkThemeScope>{renderContent()}</DarkThemeScope>;
}
