import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Returns a `useStyles` hook. `createStyles` runs once per theme, not once per component. */
export function createThemedStyles(createStyles) {
  const stylesByTheme = new WeakMap();

  function getStyles(theme) {
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(createStyles(theme)));
    }
    return stylesByTheme.get(theme);
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
