export const settings = {
  settings_language: 'Language',
  settings_sound: 'Alarm sound',
  settings_sound_hint: 'Tap a sound to hear it.',
  settings_vibrate: 'Vibration',
  settings_vibrate_hint: 'Vibrate when the alarm rings',
  settings_clock24: '24-hour time',
  settings_clock24_hint: 'Shown as {time}, always in IST',

  settings_data: 'Your data',
  settings_clear: 'Clear saved data',
  settings_clear_hint: 'PNRs, searches, alarms and settings',
  settings_clear_question: 'Clear all saved data?',
  settings_clear_warning:
    'This removes your saved journeys and PNRs, reminders, recent searches, alarms, offline copies and settings from this phone. It cannot be undone.',
  settings_clear_alarm_warning:
    'Your alarm for {station} is on. It will be cancelled and will not ring.',
  settings_clear_confirm: 'Clear everything',
  settings_clearing: 'Clearing…',
  settings_cleared: 'Saved data cleared',
  settings_clear_failed: 'Couldn’t clear everything. Please try again.',
  settings_privacy: 'What leaves this phone',
  settings_privacy_hint: 'No ads, account or tracking',
  settings_privacy_searches:
    'The trains, stations and dates that you look up go to Seeti’s server, which asks the rail data provider, RailRadar. The server keeps no record of who asked for what. It only counts requests from each IP address, in a scrambled form, for up to a day.',
  settings_privacy_pnr:
    'A PNR check sends the number the same way. Seeti’s server never stores it, but RailRadar may keep it in its logs.',
  settings_privacy_map:
    'On a phone, the live map is loaded from Google or Apple, who then see the area on show.',
  settings_privacy_stays:
    'Your location, and the names in a ticket or on a journey, are never sent anywhere.',
  settings_privacy_saved:
    'Saved journeys and pinned routes are rechecked while Home is open, which sends their PNRs, trains and stations again. One that you watch is also checked while Seeti is closed, and so is an alarm’s train. A PNR that you don’t save is erased from this phone once Seeti opens three days or more later.',

  settings_about: 'About',
  settings_version: 'Version {version}',
  settings_credits: 'Data credits',
  settings_credits_hint: 'RailRadar, OpenStreetMap and others',
  settings_credit_live: 'Live status, PNRs, seats, fares and timetables come from RailRadar.',
  settings_credit_timetable:
    'The timetable is that of Indian Railways, compiled by P. Radha Krishna.',
  settings_credit_metro:
    'Metro lines and stations © OpenStreetMap contributors (ODbL), with © 2025 Vonter and the Overture Maps Foundation.',
  settings_credit_licence: 'OpenStreetMap’s licence',
  settings_not_affiliated:
    'Seeti is not affiliated with Indian Railways or IRCTC, and sells no tickets.',

  settings_client: 'Data source (development only)',
  settings_client_real: 'Proxy',
  settings_client_fake: 'Fixed',
  settings_client_slow: 'Slow',
  settings_client_failing: 'Failing',
  settings_client_missing: '404',
};
