import { SectionList, View } from 'react-native';

import { createThemedStyles } from '../../styles';
import GroupedCell from './GroupedCell';
import SectionHeading from './SectionHeading';

/**
 * A SectionList that draws each of `sections` (`[{key, title?, data}]`) as a card of rows. It omits
 * sections without data, so `ListEmptyComponent` appears when all are empty.
 */
export default function GroupedList({ sections, renderItem, contentContainerStyle, ...listProps }) {
  const styles = useStyles();

  return (
    <SectionList
      keyboardShouldPersistTaps="handled"
      stickySectionHeadersEnabled={false}
      {...listProps}
      sections={sections.filter((section) => section.data.length > 0)}
      renderSectionHeader={({ section }) =>
        section.title ? <SectionHeading title={section.title} /> : <View style={styles.spacer} />
      }
      renderItem={(info) => (
        <GroupedCell index={info.index} count={info.section.data.length}>
          {renderItem(info)}
        </GroupedCell>
      )}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const useStyles = createThemedStyles((theme) => ({
  content: { flexGrow: 1, paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.lg },
  spacer: { height: theme.spacing.md },
}));
