import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  LinkingOptions,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { JourneyParams } from '@/src/domain/run/link';
import type { AlarmLink } from '@/hooks/useAlarmForm';

/** A link can leave any parameter out or spell it loosely, so each screen validates its own. */
type LinkParams<Name extends string> = Partial<Record<Name, string>> | undefined;

export type TabParams = {
  Home: undefined;
  Alarm: undefined;
  Metro: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Live: JourneyParams | undefined;
  /** No parameters: they would put the PNR in the address bar and the history. */
  Pnr: undefined;
  Journeys: undefined;
  Journey: { ride: string };
  Seats: LinkParams<'train' | 'from' | 'to' | 'date' | 'quota' | 'class'>;
  Trains: LinkParams<'from' | 'to' | 'date'>;
  SeatsAcross: LinkParams<'from' | 'to' | 'date' | 'class' | 'quota' | 'trains'>;
  Board: LinkParams<'station' | 'to'>;
  Schedule: JourneyParams | undefined;
  AlarmSetup: AlarmLink | undefined;
  MetroMap: { city: string; from?: string; to?: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Tabs'>
>;

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['seeti://'],
  config: {
    // Back from a linked screen leads Home.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Alarm: 'alarm', Metro: 'metro', Settings: 'settings' } },
      Live: 'live/:train?',
      Pnr: 'pnr',
      Journeys: 'journeys',
      Journey: 'journeys/:ride',
      Seats: 'seats',
      Trains: 'trains',
      SeatsAcross: 'trains/seats',
      Board: 'board/:station?',
      Schedule: 'schedule/:train?',
      AlarmSetup: 'alarm/new',
      MetroMap: 'metro/:city',
    },
  },
};
