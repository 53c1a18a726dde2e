import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Notice } from '@/components/ui/Notice';
import type { TextKey } from '@/constants/i18n';
import { useNotFoundHint } from '@/hooks/useNotFoundHint';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import type { AlarmProblem, AlarmRequest } from '@/src/alarm/prepare';

const WORDS: Record<AlarmProblem, [title: TextKey, hint: TextKey]> = {
  noPosition: ['alarm_no_position_title', 'alarm_no_position_hint'],
  needsTrain: ['alarm_needs_train_title', 'alarm_needs_train_hint'],
  trainNotFound: ['not_found', 'alarm_train_not_found_hint'],
  notOnRoute: ['alarm_not_on_route_title', 'alarm_not_on_route_hint'],
  doesNotRun: ['does_not_run', 'alarm_does_not_run_hint'],
};

export function DraftProblem({
  problem,
  request,
}: {
  problem: AlarmProblem;
  request: AlarmRequest;
}) {
  const { t } = useWording();
  const nameOf = useStationName();
  const values = { station: nameOf(request.stationCode), train: request.trainNumber ?? '' };
  const [title, hint] = WORDS[problem];
  const whyNotFound = useNotFoundHint();
  const detail =
    problem === 'trainNotFound' && whyNotFound
      ? `${whyNotFound} ${t('alarm_needs_no_train')}`
      : t(hint, values);
  return <Notice icon={CircleAlert} status="bad" title={t(title, values)} detail={detail} />;
}
