import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  settings_language: 'भाषा',
  settings_sound: 'अलार्म की आवाज़',
  settings_sound_hint: 'सुनने के लिए किसी आवाज़ पर टैप करें।',
  settings_vibrate: 'वाइब्रेशन',
  settings_vibrate_hint: 'अलार्म बजने पर',
  settings_clock24: '24 घंटे का समय',
  settings_clock24_hint: 'जैसे {time}, हमेशा भारतीय समय में',

  settings_data: 'आपका डेटा',
  settings_clear: 'सहेजा डेटा मिटाएँ',
  settings_clear_hint: 'PNR, खोजें, अलार्म और सेटिंग',
  settings_clear_question: 'सारा सहेजा डेटा मिटाएँ?',
  settings_clear_warning:
    'इससे आपकी सहेजी यात्राएँ और PNR, रिमाइंडर, हाल की खोजें, अलार्म, ऑफ़लाइन कॉपी और सेटिंग इस फ़ोन से मिट जाएँगी। इन्हें वापस नहीं लाया जा सकता।',
  settings_clear_alarm_warning: '{station} का आपका अलार्म चालू है। वह रद्द हो जाएगा और नहीं बजेगा।',
  settings_clear_confirm: 'सब मिटाएँ',
  settings_clearing: 'मिटा रहे हैं…',
  settings_cleared: 'सहेजा डेटा मिट गया',
  settings_clear_failed: 'सब कुछ नहीं मिट सका। फिर कोशिश करें।',
  settings_privacy: 'फ़ोन से बाहर क्या जाता है',
  settings_privacy_hint: 'न विज्ञापन, न खाता, न ट्रैकिंग',
  settings_privacy_searches:
    'आप जो ट्रेन, स्टेशन और तारीख़ खोजते हैं, वे सीटी के सर्वर पर जाते हैं, जो रेल डेटा देने वाली सेवा RailRadar से पूछता है। सर्वर यह दर्ज नहीं करता कि किसने क्या पूछा। वह बस हर IP पते के अनुरोध, पते को कूट रूप में रखकर, एक दिन तक गिनता है।',
  settings_privacy_pnr:
    'PNR जाँचने पर नंबर भी इसी तरह भेजा जाता है। सीटी का सर्वर उसे कभी नहीं रखता, पर RailRadar अपने लॉग में रख सकता है।',
  settings_privacy_map:
    'फ़ोन पर लाइव नक्शा Google या Apple से आता है, इसलिए उन्हें दिखाया जा रहा इलाक़ा पता चलता है।',
  settings_privacy_stays: 'आपकी लोकेशन, और टिकट या यात्रा पर लिखे नाम, कभी कहीं नहीं भेजे जाते।',
  settings_privacy_saved:
    'होम खुला रहने पर सहेजी यात्राएँ और पिन किए रूट दोबारा जाँचे जाते हैं, जिसमें उनके PNR, ट्रेन और स्टेशन फिर भेजे जाते हैं। जिस यात्रा पर आप नज़र रखवाते हैं, वह और अलार्म की ट्रेन सीटी बंद होने पर भी जाँची जाती है। बिना सहेजा PNR तीन दिन बाद सीटी खुलने पर इस फ़ोन से मिट जाता है।',

  settings_about: 'ऐप के बारे में',
  settings_version: 'संस्करण {version}',
  settings_credits: 'डेटा के स्रोत',
  settings_credits_hint: 'RailRadar, OpenStreetMap और अन्य',
  settings_credit_live: 'लाइव स्थिति, PNR, सीटें, किराये और समय-सारणी RailRadar से आते हैं।',
  settings_credit_timetable: 'समय-सारणी भारतीय रेल की है, जिसे पी. राधा कृष्ण ने संकलित किया है।',
  settings_credit_metro:
    'मेट्रो लाइनें और स्टेशन © OpenStreetMap contributors (ODbL), साथ में © 2025 Vonter और Overture Maps Foundation।',
  settings_credit_licence: 'OpenStreetMap का लाइसेंस',
  settings_not_affiliated: 'सीटी का भारतीय रेल या IRCTC से कोई संबंध नहीं है, और यह टिकट नहीं बेचती।',

  settings_client: 'डेटा का स्रोत (केवल डेवलपमेंट में)',
  settings_client_real: 'प्रॉक्सी',
  settings_client_fake: 'तय',
  settings_client_slow: 'धीमा',
  settings_client_failing: 'विफल',
  settings_client_missing: '404',
};
