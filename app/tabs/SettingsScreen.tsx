import { useStore } from 'zustand';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { reportFailedSave } from '@/hooks/reportFailedSave';
import { useWording } from '@/hooks/useWording';
import { changeSettings, settingsStore } from '@/src/stores/settings';

const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'hi', label: 'हिन्दी' },
] as const;

export function SettingsScreen() {
  const { t } = useWording();
  const settings = useStore(settingsStore);
  return (
    <Screen title={t('title_settings')}>
      <Segmented
        label={t('title_settings')}
        options={LANGUAGE_OPTIONS}
        value={settings.language}
        onChange={(language) => changeSettings({ language }).catch(reportFailedSave)}
      />
    </Screen>
  );
}
