import { I18nProvider } from '@lingui/react';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, useColorScheme } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { account, useAccount } from '@/data/account';
import { usePreference } from '@/data/preferences';
import { i18n } from '@/i18n/setup';
import { onWake } from '@/platform/wake';
import { Overlays } from '@/ui/sheet';
import { ColorsContext, palettes } from '@/ui/theme';

export function RootLayout(): ReactNode {
  const { starting } = useAccount();
  const [system, theme] = [useColorScheme(), usePreference('theme')];
  const dark = (theme === 'system' ? system : theme) === 'dark';
  const colors = dark ? palettes.dark : palettes.light;
  const base = dark ? DarkTheme : DefaultTheme;
  useEffect(() => onWake(() => account.wake()), []);
  return (
    <I18nProvider i18n={i18n}>
      <ColorsContext value={colors}>
        <ThemeProvider
          value={{ ...base, colors: { ...base.colors, background: colors.background } }}
        >
          <StatusBar style={dark ? 'light' : 'dark'} />
          <KeyboardAvoidingView
            behavior="padding"
            style={{ flex: 1, backgroundColor: colors.background }}
          >
            <SafeAreaView edges={['top', 'left', 'right']} style={{ flex: 1 }}>
              {!starting && <Stack screenOptions={{ headerShown: false }} />}
              <Overlays />
            </SafeAreaView>
          </KeyboardAvoidingView>
        </ThemeProvider>
      </ColorsContext>
    </I18nProvider>
  );
}
