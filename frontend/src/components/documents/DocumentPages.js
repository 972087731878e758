import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../context/ServicesProvider';
import { createThemedStyles } from '../../styles';
import AppText, { MAX_BAR_FONT_SCALE } from '../ui/AppText';
import PlaceholderView from '../ui/PlaceholderView';

/** The PDF at the local `uri`, under an indicator of `visiblePage`. */
export default function DocumentPages({
  uri,
  initialPage,
  visiblePage,
  pageCount,
  scale,
  onPageChange,
}) {
  const { t } = useTranslation();
  const { PdfView } = useServices();
  const styles = useStyles();
  const [isUnreadable, setIsUnreadable] = useState(false);

  if (isUnreadable) {
    return (
      <PlaceholderView
        icon="alert-circle-outline"
        tone="error"
        title={t('tutor.viewer.unreadableTitle')}
        message={t('tutor.viewer.unreadableMessage')}
        actionLabel={t('common.retry')}
        onAction={() => setIsUnreadable(false)}
      />
    );
  }

  return (
    <View style={styles.container}>
      <PdfView
        uri={uri}
        page={initialPage}
        scale={scale}
        onPageChange={onPageChange}
        onError={() => setIsUnreadable(true)}
      />
      <View style={styles.indicator}>
        <AppText
          variant="secondary"
          weight="medium"
          color="inverseOnSurface"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          aria-label={t('tutor.viewer.pagePosition', { page: visiblePage, total: pageCount })}
        >
          {`${visiblePage} / ${pageCount}`}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  container: {
    flex: 1,
    paddingHorizontal: theme.spacing.sm,
    paddingTop: theme.spacing.sm,
    backgroundColor: theme.colors.neutralTint,
  },
  indicator: {
    position: 'absolute',
    top: theme.spacing.lg,
    right: theme.spacing.lg,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: 6,
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.inverseSurface,
    pointerEvents: 'none',
  },
}));
