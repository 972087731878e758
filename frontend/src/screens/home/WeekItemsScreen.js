import { useTranslation } from 'react-i18next';

import WeekItemRow from '../../components/home/WeekItemRow';
import GroupedList from '../../components/lists/GroupedList';
import PlaceholderView from '../../components/ui/PlaceholderView';
import QueryView from '../../components/ui/QueryView';
import StackScreen from '../../components/ui/StackScreen';
import { useWeek } from '../../hooks/progress';
import { useFormatters } from '../../hooks/useFormatters';
import { useRefreshControl } from '../../hooks/useRefresh';
import { openItem } from './openItem';

const EMPTY_STATES = {
  labsDue: { icon: 'flask-outline', actionTabName: 'Labs' },
  completedItems: { icon: 'checkmark-done', actionTabName: 'Courses' },
};

/** Lists what a card on Home counts. The `listName` param is a key of EMPTY_STATES. */
export default function WeekItemsScreen({ navigation, route }) {
  const { listName } = route.params;
  const { t } = useTranslation();
  const { formatWeekRange } = useFormatters();
  const weekQuery = useWeek();
  const refreshControl = useRefreshControl(weekQuery.refetch);
  const week = weekQuery.data;

  function renderItems() {
    if (week[listName].length === 0) {
      const { icon, actionTabName } = EMPTY_STATES[listName];
      return (
        <PlaceholderView
          icon={icon}
          title={t(`home.${listName}.emptyTitle`)}
          message={t(`home.${listName}.emptyMessage`)}
          actionLabel={t(`home.${listName}.emptyAction`)}
          onAction={() => navigation.popTo('MainTabs', { screen: actionTabName })}
          refreshControl={refreshControl}
        />
      );
    }
    return (
      <GroupedList
        sections={[{ key: listName, data: week[listName] }]}
        renderItem={({ item }) => (
          <WeekItemRow item={item} onPress={() => openItem(navigation, item)} />
        )}
        refreshControl={refreshControl}
      />
    );
  }

  return (
    <StackScreen
      title={t(`home.${listName}.title`)}
      subtitle={week && formatWeekRange(week.startDate, week.endDate)}
    >
      <QueryView query={weekQuery}>{renderItems}</QueryView>
    </StackScreen>
  );
}
