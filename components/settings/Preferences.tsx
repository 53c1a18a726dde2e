import Clock from 'lucide-react-native/icons/clock';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Segmented } from '@/components/ui/Segmented';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { LANGUAGES, TEXTS } from '@/constants/i18n';
import { useWording } from '@/hooks/useWording';
import { ALARM_SOUNDS, CLIENT_CHOICES, type Settings } from '@/src/stores/settings';

/** Each in its own script, so that it can be found from any other. */
const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: TEXTS[value]().language_name }));

interface Props {
  settings: Settings;
  onChange: (change: Partial<Settings>) => void;
}

export function Preferences({ settings, onChange }: Props) {
  const { t, clock } = useWording();
  return (
    <>
      <SectionTitle>{t('settings_language')}</SectionTitle>
      <Segmented
        label={t('settings_language')}
        options={LANGUAGE_OPTIONS}
        value={settings.language}
        onChange={(language) => onChange({ language })}
      />

      <SectionTitle>{t('settings_sound')}</SectionTitle>
      <Segmented
        label={t('settings_sound')}
        options={ALARM_SOUNDS.map((sound) => ({ value: sound, label: t(`ring_sound_${sound}`) }))}
        value={settings.sound}
        onChange={(sound) => onChange({ sound })}
      />
      <Text variant="caption" tone="quiet">
        {t('settings_sound_hint')}
      </Text>

      <Card padding="list">
        <SwitchRow
          icon={Vibrate}
          title={t('settings_vibrate')}
          subtitle={t('settings_vibrate_hint')}
          value={settings.vibrate}
          onChange={(vibrate) => onChange({ vibrate })}
        />
        <SwitchRow
          icon={Clock}
          title={t('settings_clock24')}
          subtitle={t('settings_clock24_hint', { time: clock('18:30') })}
          value={settings.clock24}
          onChange={(clock24) => onChange({ clock24 })}
        />
      </Card>

      {__DEV__ && (
        <>
          <SectionTitle>{t('settings_client')}</SectionTitle>
          <Segmented
            label={t('settings_client')}
            options={CLIENT_CHOICES.map((client) => ({
              value: client,
              label: t(`settings_client_${client}`),
            }))}
            value={settings.client}
            onChange={(client) => onChange({ client })}
          />
        </>
      )}
    </>
  );
}
