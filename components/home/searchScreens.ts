import Armchair from 'lucide-react-native/icons/armchair';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Route from 'lucide-react-native/icons/route';
import Signpost from 'lucide-react-native/icons/signpost';
import Ticket from 'lucide-react-native/icons/ticket';
import TrainFront from 'lucide-react-native/icons/train-front';

/** The screen that answers each kind of search. */
export const SEARCH_SCREENS = {
  live: { screen: 'Live', titleKey: 'title_live', icon: TrainFront },
  pnr: { screen: 'Pnr', titleKey: 'title_pnr', icon: Ticket },
  trains: { screen: 'Trains', titleKey: 'title_trains', icon: ArrowLeftRight },
  seats: { screen: 'Seats', titleKey: 'title_seats', icon: Armchair },
  board: { screen: 'Board', titleKey: 'title_board', icon: Signpost },
  schedule: { screen: 'Schedule', titleKey: 'title_schedule', icon: Route },
} as const;
