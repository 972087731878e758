import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';

export default function SectionHeading({ title, style }) {
  const styles = useStyles();

  return (
    <AppText
      role="heading"
      variant="secondary"
      weight="semibold"
      color="muted"
      style={[styles.heading, style]}
    >
      {title}
    </AppText>
  );
}

const useStyles = createThemedStyles((theme) => ({
  heading: { paddingTop: theme.spacing.lg, paddingBottom: theme.spacing.sm },
}));
