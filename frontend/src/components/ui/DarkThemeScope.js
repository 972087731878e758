import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ThemeProvider } from 'react-native-paper';

import { darkTheme } from '../../styles';

/** Renders a screen in the dark theme whatever the system setting is. */
export default function DarkThemeScope({ children }) {
  const isFocused = useIsFocused();

  return (
    <ThemeProvider theme={darkTheme}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeProvider>
  );
}
