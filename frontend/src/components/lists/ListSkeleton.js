import { View } from 'react-native';

import { createThemedStyles, useAppTheme } from '../../styles';
import Skeleton from '../ui/Skeleton';
import SkeletonGroup from '../ui/SkeletonGroup';
import RowGroup from './RowGroup';

/** The loading state of a GroupedList. `rowCounts` has the number of rows in each section. */
export default function ListSkeleton({ rowCounts = [3, 2], hasHeadings = true, style }) {
  const { radius } = useAppTheme();
  const styles = useStyles();

  return (
    <SkeletonGroup style={[styles.list, style]}>
      {rowCounts.map((rowCount, sectionIndex) => (
        <View key={sectionIndex} style={styles.section}>
          {hasHeadings && <Skeleton width={80} style={styles.heading} />}
          <RowGroup>
            {Array.from({ length: rowCount }, (_, rowIndex) => (
              <View key={rowIndex} style={styles.row}>
                <Skeleton width={44} height={44} radius={radius.tile} />
                <View style={styles.lines}>
                  <Skeleton width="70%" />
                  <Skeleton width="45%" />
                </View>
              </View>
            ))}
          </RowGroup>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles((theme) => ({
  list: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: theme.spacing.lg,
    paddingBottom: theme.spacing.xs,
  },
  section: { paddingTop: theme.spacing.md },
  heading: { marginTop: theme.spacing.sm, marginBottom: theme.spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  lines: { flex: 1, gap: theme.spacing.sm },
}));
