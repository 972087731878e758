import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import GroupedList from '../../components/lists/GroupedList';
import ListRow from '../../components/lists/ListRow';
import HighlightedText from '../../components/search/HighlightedText';
import Notice from '../../components/ui/Notice';
import PlaceholderView from '../../components/ui/PlaceholderView';
import QueryView from '../../components/ui/QueryView';
import { useSearchResults } from '../../hooks/search';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, getCourseAppearance } from '../../styles';

function joinDetails(...details) {
  return details.filter(Boolean).join('\u00A0· ');
}

export default function SearchResults({ searchText }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDayMonth } = useFormatters();
  const styles = useStyles();
  const query = useSearchResults(searchText);

  function getCourseRowProps(course) {
    return {
      ...getCourseAppearance(course.id),
      subtitle: course.term,
      onPress: () => navigate('CourseDetail', { courseId: course.id }),
    };
  }

  function getLabRowProps(lab) {
    return {
      icon: 'flask',
      subtitle: joinDetails(lab.courseTitle, lab.dueAt && formatDayMonth(lab.dueAt)),
      onPress: () => navigate('LabDetail', { labId: lab.id }),
    };
  }

  function getConversationRowProps({ id, snippetSegments, courseTitle, updatedAt }) {
    const details = joinDetails(courseTitle ?? t('common.allCourses'), formatDayMonth(updatedAt));
    return {
      icon: 'chatbubbles',
      tone: 'source',
      subtitle:
        snippetSegments.length > 0 ? <HighlightedText segments={snippetSegments} /> : details,
      subtitleLineCount: 2,
      onPress: () => navigate('Chat', { conversationId: id }),
    };
  }

  function renderResults(results) {
    const sections = [
      { key: 'courses', getRowProps: getCourseRowProps },
      { key: 'labs', getRowProps: getLabRowProps },
      { key: 'conversations', getRowProps: getConversationRowProps },
    ].map((group) => ({
      ...group,
      title: t(`search.groups.${group.key}`),
      data: results[group.key],
    }));

    if (sections.every((section) => section.data.length === 0)) {
      return (
        <PlaceholderView
          icon="search-outline"
          tone="neutral"
          title={t('search.noResultsTitle')}
          message={t('search.noResultsMessage')}
          actionLabel={t('home.askTutor')}
          onAction={() => navigate('Chat')}
        />
      );
    }
    return (
      <GroupedList
        keyboardDismissMode="on-drag"
        sections={sections}
        renderItem={({ item, section }) => (
          <ListRow
            title={<HighlightedText segments={item.titleSegments} />}
            {...section.getRowProps(item)}
          />
        )}
        ListFooterComponent={
          results.isTruncated ? (
            <Notice tone="neutral" style={styles.notice}>
              {t('search.truncated')}
            </Notice>
          ) : null
        }
      />
    );
  }

  if (query.isPaused && (query.isPending || query.isPlaceholderData)) {
    return (
      <PlaceholderView
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('search.offlineTitle')}
        message={t('search.offlineMessage')}
      />
    );
  }
  return <QueryView query={query}>{renderResults}</QueryView>;
}

const useStyles = createThemedStyles((theme) => ({
  notice: { marginTop: theme.spacing.lg },
}));
