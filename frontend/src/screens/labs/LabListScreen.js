import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import LabFilters from '../../components/labs/LabFilters';
import LabRow from '../../components/labs/LabRow';
import GroupedList from '../../components/lists/GroupedList';
import PlaceholderView from '../../components/ui/PlaceholderView';
import QueryView from '../../components/ui/QueryView';
import TabScreen from '../../components/ui/TabScreen';
import { useCourses } from '../../hooks/courses';
import { useLabs } from '../../hooks/labs';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRefreshControl } from '../../hooks/useRefresh';
import { filterLabs, groupLabs } from '../../services/labs/labGroups';

const DEFAULT_FILTER = { status: 'all', courseId: null };

/** The filter is the route's params, so that another screen can open the list with one set. */
export default function LabListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const labsQuery = useLabs();
  const { data: courses = [] } = useCourses();
  const refreshControl = useRefreshControl(labsQuery.refetch);
  const { status, courseId } = { ...DEFAULT_FILTER, ...route.params };
  const labs = labsQuery.data;

  const sections = useMemo(() => {
    const groups = groupLabs(filterLabs(labs ?? [], { status, courseId }), now);
    return groups.map((group) => ({ ...group, title: t(`labs.groups.${group.key}`) }));
  }, [labs, status, courseId, now, t]);

  const handleLabPress = useCallback(
    (lab) => navigation.navigate('LabDetail', { labId: lab.id }),
    [navigation],
  );

  function renderLabs() {
    if (labs.length === 0) {
      return (
        <PlaceholderView
          icon="flask-outline"
          title={t('labs.emptyTitle')}
          message={t('labs.emptyMessage')}
          actionLabel={t('labs.goToCourses')}
          onAction={() => navigation.navigate('Courses')}
          refreshControl={refreshControl}
        />
      );
    }
    if (sections.every((section) => section.data.length === 0)) {
      return (
        <PlaceholderView
          icon="funnel-outline"
          title={t('labs.noMatchTitle')}
          message={t('labs.noMatchMessage')}
          actionLabel={t('labs.filters.clear')}
          onAction={() => navigation.setParams(DEFAULT_FILTER)}
          refreshControl={refreshControl}
        />
      );
    }
    return (
      <GroupedList
        // A new filter starts at the top of its list.
        key={`${status}:${courseId}`}
        sections={sections}
        renderItem={({ item }) => <LabRow lab={item} now={now} onPress={handleLabPress} />}
        refreshControl={refreshControl}
      />
    );
  }

  return (
    <TabScreen title={t('common.tabs.labs')}>
      {labs?.length !== 0 && (
        <LabFilters
          filter={{ status, courseId }}
          courses={courses}
          onChange={navigation.setParams}
        />
      )}
      <QueryView query={labsQuery}>{renderLabs}</QueryView>
    </TabScreen>
  );
}
