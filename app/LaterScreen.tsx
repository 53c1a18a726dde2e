import WifiOff from 'lucide-react-native/icons/wifi-off';
import { createElement, type ComponentType } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useWording } from '@/hooks/useWording';
import type { StackParams, TabParams } from './routes';
import { useLaterParts } from './useLaterParts';

interface Props {
  route: { name: Exclude<keyof StackParams | keyof TabParams, 'Tabs' | 'Home'> };
}

/** Stands for every screen but Home, and draws the one that its route names. */
export function LaterScreen(props: Props) {
  const { t } = useWording();
  const { parts, retry } = useLaterParts();
  if (parts) return createElement(parts[props.route.name]() as ComponentType<Props>, props);
  return (
    <Screen title={t('app_name')}>
      {retry ? (
        <EmptyState icon={WifiOff} title={t('connect_to_load')}>
          <Button label={t('try_again')} variant="secondary" onPress={retry} />
        </EmptyState>
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
