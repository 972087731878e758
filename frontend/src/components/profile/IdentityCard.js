import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Avatar } from 'react-native-paper';

import { createThemedStyles } from '../../styles';
import { getErrorMessage } from '../../utils/errorMessages';
import { getInitials } from '../../utils/initials';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Notice from '../ui/Notice';
import Skeleton from '../ui/Skeleton';
import SkeletonGroup from '../ui/SkeletonGroup';

const AVATAR_SIZE = 56;
// Below this width at font scale 1, a long surname does not fit beside the avatar.
const MIN_ROW_WINDOW_WIDTH = 340;

/** Shows the states of the profile `query` inside the card, so that sign-out stays reachable. */
export default function IdentityCard({ query }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_ROW_WINDOW_WIDTH;
  const textAlign = isStacked ? 'center' : 'left';
  const profile = query.data;

  if (profile) {
    return (
      <Card style={isStacked ? styles.column : styles.row}>
        <Avatar.Text
          aria-hidden
          size={AVATAR_SIZE}
          label={getInitials(profile.displayName)}
          labelStyle={styles.initials}
          maxFontSizeMultiplier={1}
        />
        <View style={!isStacked && styles.names}>
          <AppText variant="heading" weight="bold" align={textAlign}>
            {profile.displayName}
          </AppText>
          <AppText variant="secondary" color="muted" align={textAlign}>
            {profile.institution.name}
          </AppText>
        </View>
      </Card>
    );
  }
  if (query.isPaused) {
    return <Notice tone="neutral">{t('profile.notCached')}</Notice>;
  }
  if (query.isError) {
    return (
      <Card style={styles.stack}>
        <Notice role="alert" tone="error">
          {getErrorMessage(query.error)}
        </Notice>
        <Button variant="tonal" label={t('common.retry')} onPress={() => query.refetch()} />
      </Card>
    );
  }
  return (
    <SkeletonGroup>
      <Card style={styles.row}>
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={AVATAR_SIZE / 2} />
        <View style={[styles.names, styles.stack]}>
          <Skeleton width="55%" height={16} />
          <Skeleton width="80%" />
        </View>
      </Card>
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  column: { alignItems: 'center', gap: theme.spacing.sm },
  stack: { gap: theme.spacing.md },
  names: { flex: 1 },
  initials: {
    ...theme.typography.heading,
    fontFamily: theme.fontFamilies.bold,
    color: theme.colors.onPrimary,
  },
}));
