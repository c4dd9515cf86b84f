import tokens from '@platemark/core/tokens.json';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useColorScheme } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { crashStrings } from '@/i18n/crash';
import { ErrorView } from '@/ui/ErrorView';
import { layoutStyles } from '@/ui/layout';
import { sizes, spacing, ThemeNameContext } from '@/ui/theme';
import { FONT_ASSETS } from '@/ui/typography';
import { Wordmark } from '@/ui/Wordmark';

/** Replaces the whole app, so it cannot rely on the router or on any provider. */
export function CrashScreen({ onRetry }: { onRetry(): void }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => void hideSplashScreen(), []);

  return (
    <SafeAreaProvider style={{ backgroundColor: tokens.colors[themeName].background }}>
      <StatusBar style="auto" />
      <ThemeNameContext value={themeName}>
        {(areFontsLoaded || fontError !== null) && (
          <SafeAreaView style={[layoutStyles.column, layoutStyles.fill]}>
            <ScrollView contentContainerStyle={styles.content}>
              <Wordmark />
              <ErrorView {...crashStrings} onRetry={onRetry} />
            </ScrollView>
          </SafeAreaView>
        )}
      </ThemeNameContext>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: sizes.gutter, paddingVertical: spacing.xl },
});
