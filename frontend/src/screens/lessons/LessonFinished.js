import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import LessonRow from '../../components/lessons/LessonRow';
import ListRow from '../../components/lists/ListRow';
import RowGroup from '../../components/lists/RowGroup';
import SectionHeading from '../../components/lists/SectionHeading';
import Button from '../../components/ui/Button';
import PlaceholderView from '../../components/ui/PlaceholderView';
import StackScreen from '../../components/ui/StackScreen';
import { useCourseLessons } from '../../hooks/lessons';
import { findNextLesson } from '../../services/lessons/lessonProgress';
import { createThemedStyles } from '../../styles';

export default function LessonFinished({ lesson, onReplay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { courseId } = lesson;
  const nextLesson = findNextLesson(useCourseLessons(courseId).data ?? [], lesson.id);

  function handleOpenLesson({ id }) {
    navigation.replace('LessonPlayer', { lessonId: id });
  }

  function handleAsk() {
    const context = {
      type: 'lesson',
      id: lesson.id,
      title: lesson.title,
      parentId: null,
      number: null,
      imageKey: lesson.slides[0].imageKey,
    };
    navigation.navigate('Chat', { courseId, context });
  }

  return (
    <StackScreen
      title={lesson.title}
      leftAction="close"
      actions={
        <Button
          label={t('lessons.finished.backToCourse')}
          onPress={() => navigation.popTo('CourseDetail', { courseId })}
        />
      }
    >
      <PlaceholderView
        icon="checkmark"
        tone="success"
        title={t('lessons.finished.title')}
        message={t('lessons.finished.message')}
      >
        <View style={styles.nextSteps}>
          <SectionHeading title={t('lessons.finished.nextSteps')} />
          <RowGroup>
            {nextLesson && <LessonRow lesson={nextLesson} onPress={handleOpenLesson} />}
            <ListRow
              icon="sparkles-outline"
              title={t('lessons.finished.askAboutLesson')}
              onPress={handleAsk}
            />
            <ListRow icon="refresh" title={t('lessons.finished.replay')} onPress={onReplay} />
          </RowGroup>
        </View>
      </PlaceholderView>
    </StackScreen>
  );
}

const useStyles = createThemedStyles((theme) => ({
  // Aligns with the action bar, whose padding is smaller than that of PlaceholderView.
  nextSteps: { alignSelf: 'stretch', marginHorizontal: theme.spacing.lg - theme.spacing.xl },
}));
