export { useTheme as useAppTheme } from 'react-native-paper';

export { getCourseAppearance } from './courseAppearance';
export { createThemedStyles } from './createThemedStyles';
export { darkTheme, lightTheme } from './themes';
