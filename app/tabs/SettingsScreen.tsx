import { useNavigation } from '@react-navigation/native';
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
import type { TabProps } from '../routes';

function applyChange(change: Partial<Settings>) {
  changeSettings(change).catch(reportFailedSave);
  if (change.sound) void previewSound(change.sound);
}

export function SettingsScreen() {
  const navigation = useNavigation<TabProps<'Settings'>['navigation']>();
  const { t, language } = useWording();
  const settings = useStore(settingsStore);
  const alarm = useStore(alarmsStore, selectActiveAlarm);

  async function clear() {
    // Takes the place of any toast whose Undo would bring a record back.
    showToast({ message: t('settings_clearing') });
    try {
      await clearSavedData();
      // New screens, without what was typed or shown on the old ones.
      navigation
        .getParent()
        ?.reset({ routes: [{ name: 'Tabs', state: { routes: [{ name: 'Settings' }] } }] });
      showToast({ message: t('settings_cleared') });
    } catch {
      showToast({ message: t('settings_clear_failed') });
    }
  }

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
