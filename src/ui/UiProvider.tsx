import tokens from '@platemark/core/tokens.json';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { SheetHost } from './SheetHost';
import { ThemeNameContext } from './theme';
import { SnackbarProvider } from './useSnackbar';

/** The providers that the components of this directory need. */
export function UiProvider({ children }: { children: ReactNode }): ReactNode {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { background } = tokens.colors[themeName];
  const baseTheme = themeName === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme = useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [baseTheme, background],
  );

  // The native root view shows behind screen transitions.
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <StatusBar style="auto" />
          <ThemeNameContext value={themeName}>
            <SnackbarProvider>
              <SheetHost>{children}</SheetHost>
            </SnackbarProvider>
          </ThemeNameContext>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
