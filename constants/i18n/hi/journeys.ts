import type { journeys as english } from '../en/journeys';

export const journeys: typeof english = {
  journeys_title: 'ट्रेन बदलकर',
  journeys_no_direct: 'कोई सीधी ट्रेन नहीं',
  journeys_footnote:
    'समय-सारणी के अनुसार। हर ट्रेन का अलग टिकट लेना होगा। ट्रेनें देखने या सहेजने के लिए सफ़र पर टैप करें।',
  journeys_changes_one: '{count} बदलाव',
  journeys_changes_other: '{count} बदलाव',
  journeys_soonest: 'सबसे पहले पहुँचे',
  journeys_fewest_changes: 'सबसे कम बदलाव',
  journeys_shortest: 'सबसे कम समय',
  journeys_wait: '{duration} इंतज़ार',
  journeys_wait_at_night: 'रात में {duration}',
  journeys_arrives: '{date} को {time} पर पहुँचेंगे',
  journeys_own_tickets: 'हर ट्रेन का अलग टिकट लेना होगा।',
  journeys_no_waiting: 'एक ट्रेन लेट हो तो अगली उसका इंतज़ार नहीं करती।',
  journeys_change: 'ट्रेन बदलने के लिए {duration}',
  journeys_change_at_night: 'रात में ट्रेन बदलनी है: {duration}',
  journeys_crossing: '{station} ख़ुद पहुँचना होगा, जो {distance} दूर है। इसके लिए {duration} रखे गए हैं।',
  journeys_if_missed: 'छूट जाए तो: {train} {station} से {duration} बाद, {date} को {time} पर।',
  journeys_if_missed_day: 'छूट जाए तो अगली ट्रेन {date} को {time} पर ही है: {train}।',
  journeys_if_missed_none: 'छूट गई तो हफ़्ते भर कोई दूसरी सीधी ट्रेन नहीं है।',
  journeys_change_time: 'ट्रेन बदलने का समय',
  journeys_change_time_is: 'बदलने को {duration}',
  journeys_change_time_hint:
    'लंबी दूरी की दो ट्रेनों के बीच कम से कम कितना समय चाहिए? ये घंटों लेट हो सकती हैं।',
  journeys_change_time_locals:
    'दो लोकल ट्रेनों के बीच {duration} रखे जाते हैं। शहर के दूसरे स्टेशन तक जाने का समय अलग से जुड़ता है।',
  journeys_none: 'समय-सारणी में ट्रेन बदलकर भी कोई रास्ता नहीं है।',
  journeys_next_day: 'अगली बार {date} को जा सकते हैं।',
  journeys_nearby: 'पास के स्टेशन, जहाँ से रास्ता है',

  journeys_by_road: 'ये स्टेशन {distance} की दूरी पर हैं। सड़क से {duration} मानकर चलें।',
  journeys_later_as_soon: '{date} को निकलकर भी उतनी ही जल्दी पहुँचेंगे।',

  journeys_none_left: 'आज ट्रेन बदलकर जाने का भी कोई रास्ता नहीं बचा।',
  journeys_show_roundabout: '{from} से {to} तक का घुमावदार रास्ता दिखाएँ',
  journeys_roundabout: 'घुमावदार रास्ता',
};
