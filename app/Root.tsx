import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SystemTheme } from '@/components/ui/SystemTheme';
import { ToastHost } from '@/components/ui/ToastHost';
import type { Palette } from '@/constants/colors';
import { size } from '@/constants/spacing';
import { queryClient } from '@/hooks/queryClient';
import { useServiceUpdates } from '@/hooks/useServiceUpdates';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import { declareLanguage } from '@/src/device/appShell';
import { Navigation } from './Navigation';
import { RingingOverlay } from './RingingOverlay';
import { beginStartUp, MAY_DRAW_EARLY, useStartUpStage } from './startUp';

export function Root() {
  return (
    <QueryClientProvider client={queryClient}>
      <SafeAreaProvider>
        <SystemTheme>
          <AppColumn />
        </SystemTheme>
      </SafeAreaProvider>
    </QueryClientProvider>
  );
}

function AppColumn() {
  const styles = useStyles(makeStyles);
  const { language } = useWording();
  const stage = useStartUpStage();

  useEffect(() => declareLanguage(language), [language]);
  useEffect(() => void beginStartUp(), []);

  return (
    <View style={styles.window}>
      <StatusBar style="auto" />
      <View style={styles.column}>
        {stage !== 'blank' && <Navigation />}
        {stage === 'loaded' && <ServiceUpdates />}
        <ToastHost />
        {(stage === 'loaded' || !MAY_DRAW_EARLY) && <RingingOverlay />}
      </View>
    </View>
  );
}

function ServiceUpdates() {
  useServiceUpdates();
  return null;
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    window: { flex: 1, alignItems: 'center', backgroundColor: palette.well },
    column: { flex: 1, width: '100%', maxWidth: size.column, backgroundColor: palette.page },
  });
