import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../styles';
import ListRow from '../lists/ListRow';
import AppModal from './AppModal';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';

const MAX_HEIGHT_FRACTION = 0.8;

/**
 * A bottom sheet of `options` (`[{value, label, icon?, tone?, destructive?}]`).
 * With `value` it is a picker that marks the current option, and without it a menu. Pressing an
 * option calls `onDismiss()`, then `onSelect(option.value)`.
 */
export default function OptionSheet({ visible, title, options, value, onSelect, onDismiss }) {
  const { t } = useTranslation();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const isPicker = value !== undefined;

  useEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  function handleSelect(option) {
    onDismiss();
    onSelect(option.value);
  }

  function renderOption(option) {
    const isSelected = option.value === value;
    return (
      <ListRow
        key={String(option.value)}
        {...(isPicker && { role: 'radio', 'aria-checked': isSelected })}
        title={option.label}
        icon={option.icon}
        tone={option.tone}
        destructive={option.destructive}
        trailing={isSelected && <Icon name="checkmark-circle" size={24} color="primary" />}
        hasChevron={false}
        onPress={() => handleSelect(option)}
      />
    );
  }

  return (
    <AppModal
      visible={visible}
      onDismiss={onDismiss}
      label={title}
      style={styles.wrapper}
      contentContainerStyle={styles.surface}
      dialogStyle={{ maxHeight: frame.height * MAX_HEIGHT_FRACTION, paddingBottom: insets.bottom }}
    >
      <View style={styles.header}>
        <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon="close"
          color="muted"
          label={t('common.close')}
          onPress={() => onDismiss()}
        />
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.options}>
        {options.map(renderOption)}
      </ScrollView>
    </AppModal>
  );
}

const useStyles = createThemedStyles((theme) => ({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  surface: {
    borderTopLeftRadius: theme.radius.sheet,
    borderTopRightRadius: theme.radius.sheet,
    backgroundColor: theme.colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: theme.spacing.md,
    paddingLeft: theme.spacing.lg,
    paddingRight: 6,
  },
  title: { flex: 1 },
  options: { paddingBottom: theme.spacing.sm },
}));
