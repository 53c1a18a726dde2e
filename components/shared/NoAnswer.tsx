import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Moon from 'lucide-react-native/icons/moon';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Skeleton } from '@/components/ui/Skeleton';
import type { RailResult } from '@/hooks/useRailQuery';
import { useHasProvider } from '@/hooks/useService';
import { useWording } from '@/hooks/useWording';
import { DownloadProgress } from './DownloadProgress';
import { NeedsProvider } from './NeedsProvider';
import { NotFound } from './NotFound';

interface Props {
  result: RailResult<unknown>;
  skeletonHeights?: readonly number[];
}

/** Stands in for a query's answer, and says why there is none. */
export function NoAnswer({ result, skeletonHeights }: Props) {
  const { t, time, runDays } = useWording();
  const { error, isOffline, isRestoring, isRefreshing, refresh } = result;
  const wouldConnectingHelp = useHasProvider() || !error?.isFinal;

  if (isOffline && wouldConnectingHelp && !isRestoring)
    return (
      <EmptyState icon={WifiOff} title={t('connect_to_load')} hint={t('connect_to_load_hint')} />
    );
  if (!error || isRestoring || isRefreshing)
    return (
      <Column gap="md">
        <DownloadProgress />
        <Skeleton heights={skeletonHeights} />
      </Column>
    );

  const tryAgain = <Button label={t('try_again')} variant="secondary" onPress={refresh} />;
  switch (error.kind) {
    case 'notFound':
      return <NotFound />;
    case 'noProvider':
      return <NeedsProvider />;
    case 'notInPlan':
      return (
        <EmptyState icon={KeyRound} title={t('needs_paid_plan')} hint={t('needs_paid_plan_hint')}>
          {tryAgain}
        </EmptyState>
      );
    case 'badInput':
      return <EmptyState icon={SearchX} title={t('bad_input')} hint={t('bad_input_hint')} />;
    case 'doesNotRun':
      return (
        <EmptyState
          icon={CalendarOff}
          title={t('does_not_run')}
          hint={error.details.runDays && runDays(error.details.runDays)}
        />
      );
    case 'closed': {
      const { reopensAt } = error.details;
      return (
        <EmptyState
          icon={Moon}
          title={t('closed_title')}
          hint={reopensAt && t('closed_until', { time: time(reopensAt) })}
        >
          {tryAgain}
        </EmptyState>
      );
    }
    default:
      return (
        <EmptyState icon={CloudOff} title={t('load_failed_title')} hint={t('load_failed_hint')}>
          {tryAgain}
        </EmptyState>
      );
  }
}
