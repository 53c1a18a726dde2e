import { useStore } from 'zustand';
import { About } from '@/components/settings/About';
import { ClearDataRow } from '@/components/settings/ClearDataRow';
import { Preferences } from '@/components/settings/Preferences';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { reportFailedSave } from '@/hooks/reportFailedSave';
import { useWording } from '@/hooks/useWording';
import { previewSound } from '@/src/alarm/soundCheck';
import { destinationName } from '@/src/alarm/texts';
import { alarmsStore, selectActiveAlarm } from '@/src/stores/alarms';
import { changeSettings, settingsStore, type Settings } from '@/src/stores/settings';
import { showToast } from '@/src/stores/toast';
import { clearSavedData } from '../savedData';

function applyChange(change: Partial<Settings>) {
  changeSettings(change).catch(reportFailedSave);
  if (change.sound) void previewSound(change.sound);
}

export function SettingsScreen() {
  const { t, language } = useWording();
  const settings = useStore(settingsStore);
  const alarm = useStore(alarmsStore, selectActiveAlarm);

  const clear = () =>
    clearSavedData().then(
      () => showToast({ message: t('settings_cleared') }),
      () => showToast({ message: t('settings_clear_failed') }),
    );

  return (
    <Screen title={t('title_settings')}>
      <Preferences settings={settings} onChange={applyChange} />
      <SectionTitle>{t('settings_data')}</SectionTitle>
      <Card padding="list">
        <ClearDataRow alarmStation={alarm && destinationName(alarm, language)} onClear={clear} />
      </Card>
      <SectionTitle>{t('settings_about')}</SectionTitle>
      <About />
    </Screen>
  );
}
