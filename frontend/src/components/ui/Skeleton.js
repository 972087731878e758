import { View } from 'react-native';

import { useAppTheme } from '../../styles';

/** One grey block of a loading layout. SkeletonGroup animates the blocks and labels them. */
export default function Skeleton({ width = '100%', height = 12, radius = 6, style }) {
  const { colors } = useAppTheme();

  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.neutralTint }, style]}
    />
  );
}
