import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import FullScreenLayout from '../../components/lessons/FullScreenLayout';
import StandardLayout from '../../components/lessons/StandardLayout';
import WakeLock from '../../components/ui/WakeLock';
import { useLessonPlayer } from '../../hooks/useLessonPlayer';

export default function LessonPlayer({ lesson, initialSlideId, onComplete }) {
  const navigation = useNavigation();
  const player = useLessonPlayer({ lesson, initialSlideId, onComplete });
  const [isFullScreen, setIsFullScreen] = useState(false);

  // Android's back button leaves full screen before it leaves the lesson.
  usePreventRemove(isFullScreen, () => setIsFullScreen(false));

  function handleAsk() {
    const context = {
      type: 'slide',
      id: player.slide.id,
      title: lesson.title,
      parentId: lesson.id,
      number: player.slideNumber,
      imageKey: player.slide.imageKey,
    };
    navigation.navigate('Chat', { courseId: lesson.courseId, context });
  }

  return (
    <>
      {player.isPlaying && <WakeLock />}
      {isFullScreen ? (
        <FullScreenLayout player={player} onExit={() => setIsFullScreen(false)} />
      ) : (
        <StandardLayout
          title={lesson.title}
          player={player}
          onAsk={handleAsk}
          onEnterFullScreen={() => setIsFullScreen(true)}
        />
      )}
    </>
  );
}
