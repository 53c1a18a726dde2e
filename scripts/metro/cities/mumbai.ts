import { lineColours } from '../inks';
import type { CityLayout } from '../layout';

export const mumbai: CityLayout = {
  cityId: 'mumbai',
  title: 'Mumbai Metro',
  version: '2026-06',
  size: [68, 116],
  keyAt: [45, 4],
  waters: [
    '-6,-4 4,-4 4,57 12,65 12,76 15,79 15,105 18,108 18,112 21,115 30,115 38,107 38,93 45,86 70,86 70,122 -6,122',
  ],
  captions: { 'Arabian Sea': [6.5, 92], 'Mumbai Harbour': [52, 101] },
  walks: [
    ['D. N. Nagar', 'Andheri (West)'],
    ['Western Express Highway', 'Gundavali'],
  ],
  railway: {
    'Jagannath Shankar Sheth Metro': 'MMCT',
    'Chhatrapati Shivaji Maharaj Terminus': 'CSMT',
    Churchgate: 'CCG',
    Dadar: 'DR',
    Andheri: 'ADH',
    Ghatkopar: 'GC',
  },
  lines: [
    {
      id: '1',
      name: 'Line 1',
      colour: lineColours.blue,
      tags: '8,55.3 57,62.3',
      routes: [
        `Versova @8,52 >s; D. N.|Nagar @13,52; Azad|Nagar; Andheri; Western|Express|Highway @30,52
        Chakala -|J.B. Nagar @36,52; Airport|Road @41,52 >n; Marol Naka @45,52 >ne; @49,52
        Saki Naka @51.5,54.5; Asalpha; Jagruti Nagar; Ghatkopar @57,60`,
      ],
    },
    {
      id: '2a',
      name: 'Line 2A',
      colour: lineColours.yellow,
      tags: '9,48.5 22,15',
      routes: [
        `Andheri (West) @13,48.5 >e; Lower Oshiwara; Oshiwara; Goregaon (West); Bangur Nagar
        Lower Malad; Malad (West); Valnai-Meeth Chowky; Dahanukarwadi; Kandivali (West); Shimpoli
        Borivali (West); Eksar; Mandapeshwar - I.C. Colony; Kandarpada @13,17.5; @13,16; @16,13
        Anand Nagar @22,13 >n; Dahisar (East) @30,13 >e`,
      ],
    },
    {
      id: '2b',
      name: 'Line 2B',
      colour: lineColours.yellow,
      tags: '60,76.8',
      routes: [
        `Diamond|Garden @43,80 >n/s; Shivaji Chowk|(Chembur); Deonar; Mankhurd; Mandale @60,80`,
      ],
    },
    {
      id: '3',
      name: 'Line 3',
      colour: lineColours.aqua,
      tags: '45,39.3 23,112.3',
      routes: [
        `Aarey JVLR @45,41.5 >e; SEEPZ; MIDC - Andheri @45,47.5; Marol Naka; @45,58
        CSMI Airport|International T2 @43.5,59.5 >se; Sahar Road @40.3,62.7
        CSMI Airport Domestic T1; Santacruz; Bandra Colony; Bandra Kurla Complex (BKC); Dharavi
        Shitala Devi Mandir; Dadar @25.5,77.5; @23,80; Siddhivinayak Temple @23,82 >e; Worli
        Acharya Atre Chowk; Science Centre; Mahalaxmi @23,90.5; Jagannath Shankar|Sheth Metro
        Grant Road @23,95.7; Girgaon; Kalbadevi @23,99.5; Chhatrapati Shivaji|Maharaj Terminus
        Hutatma Chowk @23,104.7; Churchgate; Vidhan Bhavan; Cuffe Parade @23,110.4`,
      ],
    },
    {
      id: '7',
      name: 'Line 7',
      colour: lineColours.red,
      tags: '26.5,48.5',
      routes: [
        `Gundavali @30,48.5 >e; Mogra; Jogeshwari (East); Goregaon (East); Aarey; Dindoshi; Kurar
        Akurli; Poisar; Magathane; Devipada; Rashtriya Udyan; Ovaripada; Dahisar (East)`,
      ],
    },
    {
      id: '9',
      name: 'Line 9',
      colour: lineColours.red,
      tags: '26.5,5',
      routes: [`Dahisar (East); Pandurang Wadi >e; Miragaon; Kashigaon @30,5`],
    },
  ],
};
