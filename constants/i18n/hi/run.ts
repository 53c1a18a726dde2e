import type { run as english } from '../en/run';

export const run: typeof english = {
  run_choose: 'किस दिन की ट्रेन?',
  run_due_in: '{station} पर आगमन {when}',
  run_due_out: '{station} से प्रस्थान {when}',
  run_starts_on: '{station} से {date} की ट्रेन',
  run_at_yesterday: 'बीते कल, {time}',
  run_at_today: 'आज, {time}',
  run_at_tonight: 'आज रात, {time}',
  run_at_tomorrow: 'कल ({date}), {time}',
  run_at_date: '{date}, {time}',

  run_running: 'रास्ते में',
  run_upcoming: 'चलनी है',
  run_finished: 'यात्रा पूरी',
  run_cancelled: 'रद्द',
  run_none: 'नहीं चलती',

  run_diverted: 'मार्ग बदला',
  run_partly_cancelled: 'आंशिक रूप से रद्द',
  run_rescheduled_to: 'समय बदला, अब {time} पर चलेगी',
  run_rescheduled_untimed: 'समय बदला, नए समय का इंतज़ार',
  run_ends_at: '{station} तक ही जाएगी',
  run_misses: '{stations} नहीं जाएगी',
  run_misses_several: '{first} से {last} तक {count} स्टेशनों पर नहीं जाएगी',
  run_misses_own_stop: '{station} नहीं जाएगी',
};
