import type { sources as english } from '../en/sources';

export const sources: typeof english = {
  timetable_notice: '{month} की समय-सारणी के अनुसार',
  timetable_notice_offline: 'ऑफ़लाइन — {month} की समय-सारणी के अनुसार',
  timetable_older: 'इस ट्रेन के समय पुराने हैं और बदल चुके हो सकते हैं।',
  timetable_replaced: 'रेलवे की ताज़ा जानकारी आ गई',
  timetable_downloading: 'समय-सारणी ऑफ़लाइन इस्तेमाल के लिए सहेजी जा रही है',
  offline_copy_downloading: 'सीटी और नक्शे ऑफ़लाइन इस्तेमाल के लिए सहेजे जा रहे हैं',
  timetable_lacks: 'यह {month} की समय-सारणी में नहीं है। उसमें नई ट्रेनें, ज़्यादातर स्पेशल और मुंबई लोकल नहीं हैं।',
  provider_lacks: 'रेलवे के पास इस खोज की कोई जानकारी नहीं है।',
  sample_lacks: 'यह नमूनों में नहीं है। उनमें कुछ ही काल्पनिक ट्रेनें और PNR हैं।',
  sample_enter: 'नमूना डेटा आज़माएँ',
  sample_enter_hint: 'लाइव सूचना, PNR और सीटों के लिए रेल डेटा कुंजी चाहिए। इन्हें काल्पनिक ट्रेनों पर देखें।',
  sample_leave: 'असली ट्रेनों पर लौटें',
  sample_leave_hint: 'यहाँ सहेजी गई चीज़ें नमूनों में ही रहेंगी।',
  needs_paid_plan: 'इसके लिए सशुल्क रेल डेटा प्लान चाहिए',
  needs_paid_plan_hint:
    'RailRadar के मुफ़्त प्लान में PNR, सीट और किराया नहीं मिलते। सीटी की यह प्रति चलाने वाले प्लान बदल सकते हैं।',
  needs_provider: 'इसके लिए रेल डेटा कुंजी चाहिए',
  needs_provider_pnr: 'PNR जाँच के लिए रेल डेटा कुंजी चाहिए',
  needs_provider_seats: 'सीट और किराये के लिए रेल डेटा कुंजी चाहिए',
  needs_provider_hint:
    'यह समय-सारणी से पता नहीं चलता। सीटी की यह प्रति चलाने वाले RAIL_API_KEY में RailRadar की कुंजी जोड़ सकते हैं।',
};
