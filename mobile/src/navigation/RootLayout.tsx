import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, router, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { keepCatchingUp } from '@/api/background';
import { queryClient } from '@/api/query-client';
import { ToastHost } from '@/components/Toast';
import { watchNotificationTaps } from '@/device/notifications';
import { applySystemLook } from '@/device/system-look';
import { useLanguage } from '@/lang';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import { IsDark, useChosenDark, useTheme } from '@/theme';
import { Guard } from './Guard';

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactNode {
  const restored = useSession(session => session.restored);
  const [iconsLoaded, iconsFailed] = useFonts(Ionicons.font);
  useEffect(() => keepCatchingUp(), []);
  const dark = useChosenDark();
  return <IsDark value={dark}>{restored && (iconsLoaded || iconsFailed) ? <App /> : null}</IsDark>;
}

function App(): ReactNode {
  const { colors, dark } = useTheme();
  const appearance = usePreferences(preferences => preferences.appearance);
  const language = useLanguage();
  const base = dark ? DarkTheme : DefaultTheme;

  useEffect(
    () => applySystemLook({ appearance, language, background: colors.screen }),
    [appearance, language, colors],
  );
  useEffect(() => {
    SplashScreen.hide();
    return watchNotificationTaps(path => router.push(path));
  }, []);

  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider
          value={{
            ...base,
            colors: { ...base.colors, primary: colors.primary, background: colors.screen },
          }}
        >
          <StatusBar style={dark ? 'light' : 'dark'} />
          <Stack
            screenOptions={{ headerShown: false }}
            screenLayout={({ route, children }) => <Guard routeName={route.name}>{children}</Guard>}
          />
          <ToastHost />
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
