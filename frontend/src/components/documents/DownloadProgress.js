import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import ProgressBar from '../ui/ProgressBar';
import Skeleton from '../ui/Skeleton';
import SkeletonGroup from '../ui/SkeletonGroup';

const LINE_WIDTHS = ['100%', '96%', '98%', '62%'];

/** A page-shaped skeleton. `progress` runs from 0 to 1. */
export default function DownloadProgress({ progress }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const styles = useStyles();
  const label =
    progress > 0
      ? t('tutor.viewer.downloading', { percent: formatPercent(progress) })
      : t('tutor.viewer.opening');

  return (
    <Card style={styles.page}>
      <SkeletonGroup style={styles.lines}>
        <Skeleton width="55%" height={18} />
        {LINE_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} />
        ))}
      </SkeletonGroup>
      <View style={styles.status}>
        <AppText variant="secondary" color="muted" align="center">
          {label}
        </AppText>
        <ProgressBar progress={progress} label={label} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  page: { flex: 1, margin: theme.spacing.lg, padding: theme.spacing.xl },
  lines: { gap: theme.spacing.md },
  status: {
    flex: 1,
    justifyContent: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.xl,
  },
}));
