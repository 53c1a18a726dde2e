import { AlarmSetupScreen } from './AlarmSetupScreen';
import { BoardScreen } from './BoardScreen';
import { JourneyScreen } from './JourneyScreen';
import { JourneysScreen } from './JourneysScreen';
import { LiveScreen } from './LiveScreen';
import { MetroMapScreen } from './MetroMapScreen';
import { PnrScreen } from './PnrScreen';
import { ScheduleScreen } from './ScheduleScreen';
import { SeatsAcrossScreen } from './SeatsAcrossScreen';
import { SeatsScreen } from './SeatsScreen';
import { AlarmScreen } from './tabs/AlarmScreen';
import { MetroScreen } from './tabs/MetroScreen';
import { SettingsScreen } from './tabs/SettingsScreen';
import { SlidingView } from './tabs/SlidingView';
import { TrainsScreen } from './TrainsScreen';

/**
 * All that neither Home nor a ringing alarm needs, with screens under their route's name. Each is
 * behind a function, so that its code first runs when it is asked for.
 */
export const laterParts = {
  Alarm: () => AlarmScreen,
  Metro: () => MetroScreen,
  Settings: () => SettingsScreen,
  Live: () => LiveScreen,
  Pnr: () => PnrScreen,
  Journeys: () => JourneysScreen,
  Journey: () => JourneyScreen,
  Seats: () => SeatsScreen,
  Trains: () => TrainsScreen,
  SeatsAcross: () => SeatsAcrossScreen,
  Board: () => BoardScreen,
  Schedule: () => ScheduleScreen,
  AlarmSetup: () => AlarmSetupScreen,
  MetroMap: () => MetroMapScreen,
  SlidingView: () => SlidingView,
};

export interface LaterPartsLoad {
  parts: typeof laterParts | null;
  /** Given after a download has failed. */
  retry?: () => void;
}
