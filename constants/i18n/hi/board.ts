import type { board as english } from '../en/board';

export const board: typeof english = {
  board_subtitle: 'अगले 2 घंटे की ट्रेनें',
  board_window: 'अगले 2 घंटे',
  board_another_station: 'दूसरा स्टेशन चुनें',
  board_error_link: 'लिंक में स्टेशन कोड नहीं है। स्टेशन यहाँ चुनें।',
  board_updated: '{time} की जानकारी',
  board_scheduled: 'निर्धारित {time}',
  board_at_platform: 'प्लेटफ़ॉर्म पर है',
  board_arrives_in: '{duration} में अपेक्षित',
  board_due_in: '{duration} में आनी है',
  board_leaves_in: '{duration} में यहीं से चलेगी',
  board_due_now: 'अभी का समय है',
  board_overdue: '{duration} पहले का समय था',
  board_cancelled: 'रद्द',
  board_legend: 'आगे के समय अनुमान हैं और प्लेटफ़ॉर्म बदल सकते हैं। लाइव स्थिति के लिए ट्रेन पर टैप करें।',
  board_none: 'अगले 2 घंटे में कोई ट्रेन नहीं',
  board_none_hint: 'बोर्ड हर मिनट अपने आप ताज़ा होता है।',
  board_outdated: 'यह बोर्ड पुराना हो गया है',
  board_outdated_hint: 'ताज़ा होने पर ही पता चलेगा कि कौन-सी ट्रेनें आनी हैं।',
};
