import { useFonts } from 'expo-font';
import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useSession } from '@/hooks/useSession';
import { durationsMs } from '@/ui/theme';
import { FONT_ASSETS } from '@/ui/typography';
import { UiProvider } from '@/ui/UiProvider';

import { RouteGuard } from './RouteGuard';
import { getRouteRule } from './routeRules';

// A modal differs only in its transition. iOS would draw a native modal above the bottom sheets,
// and above any screen that is pushed from it.
const PRESENTATION_OPTIONS = {
  modal: { animation: 'slide_from_bottom', gestureEnabled: false },
  fullScreen: { animation: 'fade', gestureEnabled: false },
} satisfies Record<string, NativeStackNavigationOptions>;

function getScreenOptions(
  routeName: string,
  isMotionReduced: boolean,
): NativeStackNavigationOptions {
  const { presentation } = getRouteRule(routeName);
  return {
    headerShown: false,
    animationDuration: durationsMs.long,
    ...(presentation && PRESENTATION_OPTIONS[presentation]),
    ...(isMotionReduced && { animation: 'none' }),
  };
}

/** `children` are mounted beside the navigator while the user is signed in. */
export function RootLayout({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { status } = useSession();
  const isMotionReduced = useReducedMotion();
  // After a font error the app is still usable in the system font.
  const canRenderText = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (canRenderText && status !== 'loading') hideSplashScreen();
  }, [canRenderText, status]);

  if (!canRenderText) return null;
  return (
    <UiProvider>
      <Stack
        screenOptions={({ route }) => getScreenOptions(route.name, isMotionReduced)}
        screenLayout={({ route, children }) => <RouteGuard route={route}>{children}</RouteGuard>}
      />
      {status === 'signedIn' && children}
    </UiProvider>
  );
}
