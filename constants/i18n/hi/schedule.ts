import type { schedule as english } from '../en/schedule';

export const schedule: typeof english = {
  schedule_subtitle: 'ट्रेन का हर ठहराव',
  schedule_show: 'समय-सारणी देखें',
  schedule_another_train: 'दूसरी ट्रेन चुनें',
  schedule_stops: '{count} ठहराव',
  schedule_station: 'स्टेशन',
  schedule_arrives: 'आगमन',
  schedule_departs: 'प्रस्थान',
  schedule_halt: 'ठहराव {duration}',
  schedule_actual: 'वास्तविक',
  schedule_expected: 'अनुमानित',
  schedule_skipped: 'इस बार यहाँ नहीं रुकेगी',
  schedule_added: 'बदले मार्ग पर',
  schedule_classes: 'श्रेणियाँ: {classes}',
  schedule_classes_unknown: 'समय-सारणी में श्रेणियाँ नहीं दी गईं',
  schedule_run_days_at: 'ये दिन {station} से चलने के हैं।',
  schedule_run: 'वास्तविक समय: {date} को चली ट्रेन',
  schedule_run_reported: 'सूचना {time} की',
  schedule_run_loading: 'वास्तविक समय खोज रहे हैं',
  schedule_run_failed: 'वास्तविक समय लोड नहीं हो सके',
  schedule_run_untracked: '{date} को चली ट्रेन की लाइव सूचना नहीं',
};
