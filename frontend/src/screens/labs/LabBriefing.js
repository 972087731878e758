import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import BriefingDeck from '../../components/labs/BriefingDeck';
import BriefingPage from '../../components/labs/BriefingPage';
import BriefingSkeleton from '../../components/labs/BriefingSkeleton';
import CompletionButton from '../../components/labs/CompletionButton';
import DeckControls from '../../components/labs/DeckControls';
import ItemSpeakerButton from '../../components/labs/ItemSpeakerButton';
import ReadAloudBar from '../../components/speech/ReadAloudBar';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import PlaceholderView from '../../components/ui/PlaceholderView';
import QueryView from '../../components/ui/QueryView';
import StackScreen from '../../components/ui/StackScreen';
import { useBriefing, useRecordBriefingView, useSetLabCompletion } from '../../hooks/labs';
import { useFormatters } from '../../hooks/useFormatters';
import { clampPosition } from '../../services/labs/deckGeometry';
import { createThemedStyles } from '../../styles';

function buildChatParams({ id, title, courseId }) {
  return {
    courseId,
    context: { type: 'lab', id, title, parentId: null, number: null, imageKey: null },
  };
}

/** The lab detail screen once `lab` is known. */
export default function LabBriefing({ lab }) {
  const { t } = useTranslation();
  const { formatInlineDueDate } = useFormatters();
  const navigation = useNavigation();
  const styles = useStyles();
  const briefingQuery = useBriefing(lab);
  const recordBriefingView = useRecordBriefingView();
  const setLabCompletion = useSetLabCompletion();
  const [selectedIndex, setSelectedIndex] = useState(0);

  const hasBriefing = lab.briefingItemCount > 0;
  const isAccessible = briefingQuery.error?.code !== 'not_found';
  const items = (hasBriefing && isAccessible && briefingQuery.data?.items) || [];
  const hasItems = items.length > 0;
  // A live update may remove the selected card.
  const index = clampPosition(selectedIndex, items.length);
  const deckProps = { items, index, onIndexChange: setSelectedIndex };

  useEffect(() => {
    if (hasItems) recordBriefingView({ labId: lab.id });
  }, [hasItems, lab.id, recordBriefingView]);

  const handleImagePress = useCallback(
    ({ imageKey, heading }) => navigation.navigate('LabImage', { imageKey, heading }),
    [navigation],
  );

  const noBriefingView = (
    <PlaceholderView
      icon="reader-outline"
      title={t('labs.noBriefingTitle')}
      message={t('labs.noBriefingMessage')}
    />
  );

  function renderBriefing() {
    if (!hasItems) return noBriefingView;
    return (
      <>
        {items.length > 1 ? (
          <BriefingDeck {...deckProps} onImagePress={handleImagePress} />
        ) : (
          <Card padded={false} style={styles.singlePage}>
            <BriefingPage item={items[0]} onImagePress={handleImagePress} />
          </Card>
        )}
        <ReadAloudBar style={styles.player} />
        <Button
          variant="tonal"
          icon="sparkles-outline"
          label={t('labs.askTutor')}
          onPress={() => navigation.navigate('Chat', buildChatParams(lab))}
          style={styles.askButton}
        />
      </>
    );
  }

  function renderActions() {
    const completionButton = (
      <CompletionButton
        isCompleted={Boolean(lab.completedAt)}
        variant={hasItems ? 'filled' : 'outlined'}
        onChange={(isCompleted) => setLabCompletion({ labId: lab.id, isCompleted })}
      />
    );
    if (items.length > 1) return <DeckControls {...deckProps} lastCardAction={completionButton} />;
    // While the briefing loads, a tap here could be meant for Next.
    return isAccessible && !briefingQuery.isLoading ? completionButton : null;
  }

  return (
    <StackScreen
      title={lab.title}
      subtitle={
        lab.dueAt
          ? t('labs.due', { date: formatInlineDueDate(lab.dueAt) })
          : t('labs.groups.noDueDate')
      }
      rightAction={hasItems && <ItemSpeakerButton item={items[index]} />}
      actions={renderActions()}
    >
      {hasBriefing ? (
        <QueryView query={briefingQuery} skeleton={<BriefingSkeleton />}>
          {renderBriefing}
        </QueryView>
      ) : (
        noBriefingView
      )}
    </StackScreen>
  );
}

const useStyles = createThemedStyles((theme) => ({
  singlePage: { flex: 1, margin: theme.spacing.lg, marginBottom: theme.spacing.sm },
  player: { marginTop: theme.spacing.xs, marginBottom: theme.spacing.sm },
  askButton: {
    marginHorizontal: theme.spacing.lg,
    marginTop: theme.spacing.xs,
    marginBottom: theme.spacing.md,
  },
}));
