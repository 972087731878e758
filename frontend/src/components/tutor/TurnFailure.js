import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STOPPED_FAILURE } from '../../services/tutor/turns';
import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';
import Chip from '../ui/Chip';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';

/** Why a question has no answer. Without `onEdit`, it can only be retried. */
export default function TurnFailure({ failure, canRetry, onRetry, onEdit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStopped = failure.code === STOPPED_FAILURE.code;
  const color = isStopped ? 'muted' : 'error';

  return (
    <View style={styles.row}>
      <View style={styles.reason}>
        <Icon name={isStopped ? 'stop-circle-outline' : 'alert-circle'} size={18} color={color} />
        <AppText variant="secondary" color={color} style={styles.reasonText}>
          {t([`tutor.failures.${failure.code}`, 'tutor.failures.unknown'])}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Chip
          variant="tonal"
          tone={isStopped ? 'primary' : 'error'}
          icon="refresh"
          label={t('common.retry')}
          disabled={!canRetry}
          onPress={onRetry}
        />
        {onEdit && (
          <IconButton
            icon="create-outline"
            iconSize={20}
            color="muted"
            label={t('tutor.editQuestion')}
            onPress={onEdit}
            style={styles.editButton}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: theme.spacing.sm,
    marginTop: -theme.spacing.xs,
  },
  reason: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  reasonText: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexShrink: 1, alignItems: 'center' },
  editButton: { marginRight: -theme.spacing.sm },
}));
