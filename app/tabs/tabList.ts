import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import { AlarmScreen } from './AlarmScreen';
import { HomeScreen } from './HomeScreen';
import { MetroScreen } from './MetroScreen';
import { SettingsScreen } from './SettingsScreen';

export const TABS = [
  { name: 'Home', titleKey: 'title_home', icon: House, component: HomeScreen },
  { name: 'Alarm', titleKey: 'title_alarm', icon: AlarmClock, component: AlarmScreen },
  { name: 'Metro', titleKey: 'title_metro', icon: MapIcon, component: MetroScreen },
  { name: 'Settings', titleKey: 'title_settings', icon: Settings, component: SettingsScreen },
] as const;
