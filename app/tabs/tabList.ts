import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import { LaterScreen } from '../LaterScreen';
import { HomeScreen } from './HomeScreen';

export const TABS = [
  { name: 'Home', titleKey: 'title_home', icon: House, component: HomeScreen },
  { name: 'Alarm', titleKey: 'title_alarm', icon: AlarmClock, component: LaterScreen },
  { name: 'Metro', titleKey: 'title_metro', icon: MapIcon, component: LaterScreen },
  { name: 'Settings', titleKey: 'title_settings', icon: Settings, component: LaterScreen },
] as const;
