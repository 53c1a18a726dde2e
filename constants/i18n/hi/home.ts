import type { home as english } from '../en/home';

export const home: typeof english = {
  home_search: 'ट्रेन, स्टेशन या PNR',
  home_check_pnr: 'PNR {pnr} जाँचें',
  home_check_pnr_hint: 'नंबर हमारे रेल डेटा प्रदाता को भेजा जाएगा',
  home_train: 'ट्रेन {number}',
  home_no_match: 'कुछ नहीं मिला। ट्रेन का नाम या नंबर, स्टेशन, या टिकट का SMS आज़माएँ।',
  home_digit_count: 'ट्रेन नंबर में 5 और PNR में 10 अंक होते हैं। इसमें {count} हैं।',

  home_empty: 'अभी कोई यात्रा सहेजी नहीं गई',
  home_empty_hint: 'ऊपर टिकट का SMS पेस्ट करके सहेजें। फिर वह यहाँ बिना सिग्नल भी खुलेगा।',
  home_saved: 'सहेजी गई यात्राएँ',
  home_recent: 'हाल की खोजें',
  home_show_all: 'सभी {count} दिखाएँ',
  home_remove: '{name} हटाएँ',
  home_search_removed: 'खोज हटाई गई',
  home_finished: 'पूरी हुई',
  home_last_copy: 'आख़िरी प्रति',

  home_to: '{station} तक',
  home_leaves_in_days: '{days} दिन बाद रवाना',
  home_leaves_in: '{duration} में रवाना',
  home_due_out: 'छूटने का समय हो चुका',
  home_km_to_go: '{distance} बाकी',
  home_arrived: 'पहुँच गई',
  home_expected: 'अनुमानित',
  home_scheduled: 'निर्धारित',
  home_reported: '{ago} की सूचना',
  home_skips: 'यहाँ नहीं रुकेगी',
  home_progress: 'तय हुई यात्रा',
  home_alarm_at: '{distance} पर अलार्म',
};
