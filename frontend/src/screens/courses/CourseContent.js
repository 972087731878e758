import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ProgressCard from '../../components/courses/ProgressCard';
import SectionPlaceholder from '../../components/courses/SectionPlaceholder';
import SectionQueryView from '../../components/courses/SectionQueryView';
import GroupedList from '../../components/lists/GroupedList';
import ListRow from '../../components/lists/ListRow';
import ListSkeleton from '../../components/lists/ListSkeleton';
import SectionHeading from '../../components/lists/SectionHeading';
import PlaceholderView from '../../components/ui/PlaceholderView';
import SegmentedControl from '../../components/ui/SegmentedControl';
import { useCourseDocuments } from '../../hooks/documents';
import { useRefreshControl } from '../../hooks/useRefresh';
import { createThemedStyles } from '../../styles';
import { useCourseTabs } from './useCourseTabs';

export default function CourseContent({ course, progressQuery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const [tabName, setTabName] = useState('lessons');
  const tabs = useCourseTabs(course.id);
  const documentsQuery = useCourseDocuments(course.id);
  const queries = [progressQuery, documentsQuery, ...Object.values(tabs).map((tab) => tab.query)];
  const refetchAll = () => Promise.all(queries.map((query) => query.refetch()));
  const refreshControl = useRefreshControl(refetchAll);
  const tab = tabs[tabName];
  const hasItems = course.totalItemCount > 0;
  const noItemsProps = {
    icon: 'book-outline',
    title: t('courses.noItemsTitle'),
    message: t('courses.noItemsMessage'),
  };

  if (!hasItems && documentsQuery.data?.length === 0) {
    return <PlaceholderView {...noItemsProps} refreshControl={refreshControl} />;
  }

  function renderDocumentRow({ id, title, pageCount }) {
    return (
      <ListRow
        icon="document-text-outline"
        tone="source"
        title={title}
        subtitle={t('courses.pageCount', { count: pageCount })}
        onPress={() => navigation.navigate('DocumentViewer', { documentId: id })}
      />
    );
  }

  function renderHeader() {
    if (!hasItems) return <SectionPlaceholder {...noItemsProps} />;
    return (
      <>
        <ProgressCard course={course} progressQuery={progressQuery} onRetry={refetchAll} />
        <SegmentedControl
          label={t('courses.tabsLabel')}
          options={Object.keys(tabs).map((value) => ({
            value,
            label: t(`courses.tabs.${value}.label`),
          }))}
          value={tabName}
          onChange={setTabName}
          style={styles.section}
        />
        <SectionQueryView
          query={tab.query}
          skeleton={<ListSkeleton rowCounts={[3]} hasHeadings={false} style={styles.skeleton} />}
          placeholderStyle={styles.section}
          onRetry={refetchAll}
        >
          {(items) =>
            items.length === 0 && (
              <SectionPlaceholder
                icon={tab.emptyIcon}
                title={t(`courses.tabs.${tabName}.emptyTitle`)}
                message={t('courses.emptyTabMessage')}
                style={styles.section}
              />
            )
          }
        </SectionQueryView>
      </>
    );
  }

  // A course may have no documents, so their section has no skeleton or empty state. While the tab
  // has no data either, its message covers both.
  function renderDocumentsFailure() {
    if (documentsQuery.data || documentsQuery.isLoading || !tab.query.data) return null;
    return (
      <>
        <SectionHeading title={t('courses.documents')} />
        <SectionQueryView query={documentsQuery} onRetry={refetchAll} />
      </>
    );
  }

  return (
    <GroupedList
      sections={[
        { key: tabName, data: tab.query.data ?? [], renderRow: tab.renderRow },
        {
          key: 'documents',
          title: t('courses.documents'),
          data: documentsQuery.data ?? [],
          renderRow: renderDocumentRow,
        },
      ]}
      renderItem={({ item, section }) => section.renderRow(item)}
      ListHeaderComponent={renderHeader()}
      ListHeaderComponentStyle={styles.section}
      ListFooterComponent={renderDocumentsFailure()}
      refreshControl={refreshControl}
    />
  );
}

const useStyles = createThemedStyles((theme) => ({
  section: { marginTop: theme.spacing.md },
  skeleton: { paddingHorizontal: 0 },
}));
