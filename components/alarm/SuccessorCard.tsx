import Radar from 'lucide-react-native/icons/radar';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import { cancelAlarm } from '@/src/alarm/actions';
import { destinationName } from '@/src/alarm/texts';
import type { Alarm } from '@/src/domain/alarm/alarm';

/** The traveller did not ask for this alarm, so one tap ends it. */
export function SuccessorCard({ alarm }: { alarm: Alarm }) {
  const { t, language } = useWording();
  return (
    <HeroCard testID="successor">
      <Row gap="md">
        <IconTile icon={Radar} />
        <Column fill>
          <Text role="heading" aria-level={2} variant="heading">
            {t('alarm_successor_title', { station: destinationName(alarm, language) })}
          </Text>
        </Column>
      </Row>
      <Text variant="label" weight="regular" tone="quiet">
        {t('alarm_successor_detail')}
      </Text>
      <Button variant="accent" label={t('alarm_successor_stop')} onPress={cancelAlarm} />
    </HeroCard>
  );
}
