import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_600SemiBold_Italic } from '@expo-google-fonts/inter/600SemiBold_Italic';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import Icon from '../components/ui/Icon';
import { darkTheme, lightTheme } from '../styles';

// RootNavigator hides the splash screen when the first screen is ready.
SplashScreen.preventAutoHideAsync();

const FONTS = {
  Inter_400Regular,
  Inter_400Regular_Italic,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_600SemiBold_Italic,
  Inter_700Bold,
  ...Ionicons.font,
};
const PAPER_SETTINGS = {
  icon: ({ name, size, color }) => <Icon name={name} size={size} color={color} />,
};

export default function AppThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  // After a fontError the app renders with the system font.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar style="auto" />
      {children}
    </PaperProvider>
  );
}
