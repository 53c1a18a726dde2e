import type { stations as english } from '../en/stations';

export const stations: typeof english = {
  stations_choose: 'स्टेशन चुनें',
  stations_search: 'स्टेशन का नाम या कोड',
  stations_recent: 'हाल में खोजे गए',
  stations_main: 'मुख्य स्टेशन',
  stations_on_route: 'इस ट्रेन के स्टेशन',
  stations_matches: '“{name}” से मिलता है',
  stations_near: '{name} से {distance}',
  stations_use_code: 'यही कोड चुनें',
  stations_code_unlisted: 'यह इस फ़ोन की स्टेशन सूची में नहीं है',
  stations_none: 'कोई स्टेशन नहीं मिला',
  stations_none_hint: 'नाम दूसरी तरह लिखें, या उसका कोड अंग्रेज़ी के बड़े अक्षरों में डालें।',
  stations_none_on_route: 'इस ट्रेन का ऐसा कोई स्टेशन नहीं मिला',
  stations_none_on_route_hint: 'सारे स्टेशन देखने के लिए लिखा हुआ मिटाएँ।',

  stations_train_choose: 'ट्रेन चुनें',
  stations_train_search: 'ट्रेन का नंबर या नाम',
  stations_train_hint: '5 अंक, या नाम का कोई शब्द',
  stations_train_remove: 'ट्रेन हटाएँ',
  stations_train_use_number: 'यही ट्रेन नंबर चुनें',
  stations_train_numbered: 'ट्रेन {number}',
  stations_train_none: 'कोई ट्रेन नहीं मिली',
  stations_train_none_hint: 'नाम दूसरी तरह लिखें, या टिकट पर छपा 5 अंकों का नंबर डालें।',
  stations_train_several: 'इस नाम की एक से ज़्यादा ट्रेनें हैं। सूची में से अपनी ट्रेन चुनें।',
  stations_train_unknown_name: 'इस नाम की कोई ट्रेन नहीं मिली। उसका 5 अंकों का नंबर लिखें।',
  stations_train_no_names: 'ट्रेनों के नाम लोड नहीं हुए',
  stations_train_no_names_hint: 'टिकट पर छपा 5 अंकों का नंबर डालें।',

  stations_credit:
    'स्टेशनों का डेटा © OpenStreetMap contributors और railgaddi (ODbL), साथ में DataMeet, Wikidata और रेल मंत्रालय की 2017 की समय-सारणी (data.gov.in, GODL-India)।',
};
