import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { queryClient } from '@/platform/api/query-cache';
import { useServiceConfig } from '@/platform/api/service-config';
import { KeyboardProvider } from '@/platform/keyboard';
import { launch } from '@/platform/launch';
import { useOnline } from '@/platform/network';
import { ConfirmHost } from '@/ui/confirm';
import { Text } from '@/ui/text';
import { type Color, fonts, useColors } from '@/ui/theme';
import { AgeGate } from '../accounts/age-gate';
import { useLanguageSync } from '../profile/save-profile';
import { useTicketSync } from '../tickets/ticket-store';
import { RootScreens } from './screens';

function Strip({ text, ground, ink }: { text: string; ground: Color; ink: Color }): ReactNode {
  return (
    <View
      role="status"
      style={{ paddingVertical: 4, paddingHorizontal: 12, backgroundColor: useColors()[ground] }}
    >
      <Text kind="label" color={ink} centered style={{ fontSize: 12, lineHeight: 16 }}>
        {text}
      </Text>
    </View>
  );
}

function Frame(): ReactNode {
  const { t } = useTranslation();
  const { paper } = useColors();
  const { top, left, right } = useSafeAreaInsets();
  const isOnline = useOnline();
  const { simulatedPayments } = useServiceConfig();
  useTicketSync();
  useLanguageSync();
  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: paper } }}>
      <View
        style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right, backgroundColor: paper }}
      >
        <StatusBar style="auto" />
        {simulatedPayments && <Strip text={t('common.simulated')} ground="sunken" ink="muted" />}
        {!isOnline && <Strip text={t('common.offline')} ground="warningSoft" ink="warning" />}
        <AgeGate>
          <RootScreens />
        </AgeGate>
        <ConfirmHost />
      </View>
    </ThemeProvider>
  );
}

let launching: Promise<void> | undefined;

export function RootLayout(): ReactNode {
  const [hasFonts, fontError] = useFonts(fonts);
  const [outcome, setOutcome] = useState<'launched' | Error>();
  useEffect(() => {
    launching ??= launch();
    launching.then(() => setOutcome('launched'), setOutcome);
  }, []);
  if (outcome instanceof Error) throw outcome;
  // A phone has the fonts in its bundle; a browser shows text while they download.
  if (!outcome || !(hasFonts || fontError || Platform.OS === 'web')) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <KeyboardProvider>
        <Frame />
      </KeyboardProvider>
    </QueryClientProvider>
  );
}
