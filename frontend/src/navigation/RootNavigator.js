import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import * as SplashScreen from 'expo-splash-screen';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useSession } from '../context/SessionProvider';
import SignInScreen from '../screens/auth/SignInScreen';
import { useAppTheme } from '../styles';
import MainTabs from './MainTabs';
import { stackRoutes } from './routes';

const Stack = createStackNavigator();

export default function RootNavigator({ initialState }) {
  const { status } = useSession();
  const theme = useAppTheme();
  const isMotionReduced = useReducedMotion();

  if (status === 'restoring') return null;

  return (
    <NavigationContainer
      initialState={initialState}
      theme={theme.navigation}
      onReady={SplashScreen.hide}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          ...(isMotionReduced && { animation: 'fade' }),
        }}
      >
        {status === 'signedIn' ? (
          <>
            <Stack.Screen name="MainTabs" component={MainTabs} />
            {stackRoutes.map((route) => (
              <Stack.Screen key={route.name} {...route} />
            ))}
          </>
        ) : (
          <Stack.Screen
            name="SignIn"
            component={SignInScreen}
            options={{ animationTypeForReplace: 'pop' }}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
