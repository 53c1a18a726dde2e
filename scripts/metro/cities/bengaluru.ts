import { lineColours } from '../inks';
import type { CityLayout } from '../layout';

export const bengaluru: CityLayout = {
  cityId: 'bengaluru',
  title: 'Namma Metro',
  version: '2026-06',
  alsoCredit: '© 2025 Vonter',
  size: [93, 98],
  keyAt: [42, 4],
  railway: {
    'Krantivira Sangolli Rayanna Railway Station': 'SBC',
    'Nadaprabhu Kempegowda Station, Majestic': 'SBC',
    Yeshwantpur: 'YPR',
    Krishnarajapura: 'KJM',
    'Whitefield (Kadugodi)': 'WFD',
    Baiyappanahalli: 'BYPL',
    'Kengeri Bus Terminal': 'KGI',
  },
  lines: [
    {
      id: 'purple',
      name: 'Purple Line',
      colour: lineColours.purple,
      tags: '76,9.8 3.5,75.2',
      routes: [
        `Whitefield (Kadugodi) @76,12 >e; Hopefarm Channasandra; Kadugodi Tree Park
        Pattandur Agrahara; Sri Sathya Sai Hospital; Nallur Halli; Kundalahalli; Seetharampalya
        Hoodi @76,28.5; @76,30; Garudacharpalya @74.8,31.2 >se; Singayyanapalya; Krishnarajapura
        Benniganahalli; Baiyappanahalli; Swami Vivekananda Road; Indiranagar @64.3,41.7; @63,43
        Halasuru @61,43 >n/s; Trinity; Mahatma|Gandhi|Road; Cubbon|Park @49.3,43
        Dr. B. R.|Ambedkar Station,|Vidhana Soudha @45,43
        Sir M. Visvesvaraya|Stn., Central College @37,43
        Nadaprabhu|Kempegowda|Station,|Majestic @30,43 >ne
        Krantivira|Sangolli Rayanna|Railway Station @24,43 >s; Magadi|Road @19,43 >n; @16,43
        Sri Balagangadharanatha|Swamiji Stn., Hosahalli @14,45 >nw; Vijayanagar; Attiguppe
        Deepanjali Nagar >se; Mysuru Road @4.5,54.5; @2,57; Pantharapalya - Nayandahalli @2,59 >e
        Rajarajeshwari Nagar; Jnanabharathi; Pattanagere; Kengeri Bus Terminal; Kengeri
        Challaghatta @2,73`,
      ],
    },
    {
      id: 'green',
      name: 'Green Line',
      colour: lineColours.green,
      tags: '13,4.3 15,85',
      routes: [
        `Madavara @13,6.5 >e; Chikkabidarakallu; Manjunathanagara; Nagasandra; Dasarahalli
        Jalahalli @13,16.5; @13,18.5; Peenya Industry @14.5,20 >ne; Peenya; Goraguntepalya; Yeshwantpur
        Sandal Soap Factory; Mahalakshmi; Rajajinagar; Mahakavi Kuvempu Road; Srirampura @29,34.5
        @30,35.5; Mantri Square|Sampige Road @30,38 >w; Nadaprabhu Kempegowda Station, Majestic
        Chickpete @30,49.5 >e; Krishna Rajendra Market; National College; Lalbagh; South End Circle
        Jayanagar @30,62; Rashtreeya|Vidyalaya Road @30,67 >w; Banashankari @30,70.3
        Jaya Prakash Nagar @30,73; @30,75; Yelachenahalli @28.5,76.5 >se; Konanakunte Cross
        Doddakallasandra; Vajarahalli; Thalaghattapura; Silk Institute @20,85`,
      ],
    },
    {
      id: 'yellow',
      name: 'Yellow Line',
      colour: lineColours.yellow,
      tags: '63,96.2',
      routes: [
        `Rashtreeya Vidyalaya Road; Ragigudda @35,67 >s/n; Jayadeva|Hospital; BTM|Layout @45,67; @49,67
        Central Silk Board @50.5,68.5 >ne; Bommanahalli; Hongasandra; Kudlu Gate; Singasandra
        Hosa Road @61,79; @63,81; Beratena Agrahara @63,83 >e; Electronic City
        Infosys Foundation Konappana Agrahara; Huskur Road; Biocon Hebbagodi
        Delta Electronics Bommasandra @63,94`,
      ],
    },
  ],
};
