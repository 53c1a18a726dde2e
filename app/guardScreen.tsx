import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useWording } from '@/hooks/useWording';
import type { ScreenProps } from './routes';

function CrashedScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useWording();
  const navigation = useNavigation<ScreenProps<'Tabs'>['navigation']>();
  return (
    <Screen title={t('app_name')}>
      <EmptyState icon={TriangleAlert} title={t('crash_title')} hint={t('crash_hint')} />
      <Button
        label={t('crash_go_home')}
        size="large"
        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
      <Button label={t('try_again')} variant="secondary" onPress={resetErrorBoundary} />
    </Screen>
  );
}

/** Keeps a crash inside its screen, so that the other screens and a ringing alarm stay up. */
export const guardScreen = ({ children }: { children: ReactNode }) => (
  <ErrorBoundary FallbackComponent={CrashedScreen}>{children}</ErrorBoundary>
);
