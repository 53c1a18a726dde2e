import AlarmClockPlus from 'lucide-react-native/icons/alarm-clock-plus';
import MoonStar from 'lucide-react-native/icons/moon-star';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';

export function NoAlarmCard({ onSetAlarm }: { onSetAlarm: () => void }) {
  const { t } = useWording();
  return (
    <HeroCard>
      <IconTile icon={MoonStar} />
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="title">
          {t('alarm_empty_title')}
        </Text>
        <Text variant="label" weight="regular" tone="quiet">
          {t('alarm_empty_hint')}
        </Text>
      </Column>
      <Button
        size="large"
        variant="accent"
        icon={AlarmClockPlus}
        label={t('alarm_set')}
        onPress={onSetAlarm}
      />
    </HeroCard>
  );
}
