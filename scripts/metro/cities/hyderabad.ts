import { lineColours } from '../inks';
import type { CityLayout } from '../layout';

export const hyderabad: CityLayout = {
  cityId: 'hyderabad',
  title: 'Hyderabad Metro',
  version: '2024-08',
  alsoCredit: 'Overture Maps Foundation',
  size: [80, 76],
  keyAt: [2, 56],
  waters: ['40,35.5 46,35.5 48,37.5 48,41 45,44 40,44 34,38 34,35.5 40,35.5'],
  captions: { Hussain: [41.5, 38.7], Sagar: [41.5, 40.2] },
  walks: [['Parade Grounds', 'JBS']],
  railway: {
    'Secunderabad East': 'SC',
    'Secunderabad West': 'SC',
    Nampally: 'HYB',
    Begumpet: 'BMT',
    Malakpet: 'MXT',
    'Bharat Nagar': 'BTNR',
    'Lakdi-ka-pul': 'LKPL',
  },
  lines: [
    {
      id: 'red',
      name: 'Red Line',
      colour: lineColours.red,
      tags: '7.5,7 61,72.2',
      routes: [
        `Miyapur @12,7 >ne; JNTU College; KPHB Colony; Kukatpally; Balanagar; Moosapet; Bharat Nagar
        Erragadda; ESI Hospital @27.5,22.5; @29,24; S. R. Nagar @29,26 >e; Ameerpet @29,31 >nw
        Panjagutta @29,36.5 >w; @29,38; Irrum Manzil @30.5,39.5 >sw; Khairatabad; Lakdi-ka-pul
        Assembly; Nampally; Gandhi Bhavan; Osmania Medical College
        Mahatma Gandhi Bus Station @48,57; Malakpet @51,60 >ne; New Market; Musarambagh
        Dilsukh Nagar; Chaitanyapuri; Victoria Memorial; L. B. Nagar @61,70`,
      ],
    },
    {
      id: 'blue',
      name: 'Blue Line',
      colour: lineColours.blue,
      tags: '3,16.3 70,52.2',
      routes: [
        `Raidurg @2,18.5 >e; HITEC City @2,21; @2,23; Durgam Cheruvu @3.3,24.3 >ne; Madhapur
        Peddamma Gudi; Jubilee Hills|Checkpost @8.7,29.7 >sw; @10,31
        Road No 5|Jubilee Hills @13,31 >s/n; Yusufguda; Madhura|Nagar @21,31; Ameerpet
        Begumpet @32.8,31 >s/n; Prakash|Nagar; Rasoolpura; Paradise @43,31
        Parade|Grounds @47,31 >s; Secunderabad|East @56,31 >n; @60,31; Mettuguda @62,33 >ne; Tarnaka
        Habsiguda; NGRI @68.5,39.5; @70,41; Stadium @70,44 >e; Uppal; Nagole @70,50`,
      ],
    },
    {
      id: 'green',
      name: 'Green Line',
      colour: lineColours.green,
      tags: '51,24.5',
      routes: [
        `JBS @51,27 >w; Secunderabad West @51,36 >e; Gandhi Hospital; Musheerabad; RTC Cross Roads
        Chikkadpally; Narayanaguda; Sultan Bazar @51,52; @51,54; Mahatma Gandhi Bus Station`,
      ],
    },
  ],
};
