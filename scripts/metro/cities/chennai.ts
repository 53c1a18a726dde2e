import { lineColours } from '../inks';
import type { CityLayout } from '../layout';

export const chennai: CityLayout = {
  cityId: 'chennai',
  title: 'Chennai Metro',
  version: '2025-10',
  alsoCredit: '© 2025 Vonter',
  size: [66, 77],
  keyAt: [2, 4],
  waters: ['70,-4 58,-4 58,30 50,38 50,56 45,61 45,84 70,84'],
  captions: { 'Bay of Bengal': [55, 66] },
  railway: {
    'Central Metro': 'MAS',
    'Egmore Metro': 'MS',
    Guindy: 'GDY',
    'St. Thomas Mount': 'STM',
    'Chennai International Airport': 'TLM',
    Washermanpet: 'WST',
    'Wimco Nagar': 'WCN',
  },
  lines: [
    {
      id: 'blue',
      name: 'Blue Line',
      colour: lineColours.blue,
      tags: '52,4.3 6,75.2',
      routes: [
        `Wimco Nagar Depot @52,6.5 >w; Wimco Nagar; Thiruvottriyur; Thiruvottiyur Theradi; Kaladipet
        Tollgate; New Washermanpet; Tondiarpet; Sir Theagaraya College @52,24; @52,26
        Washermanpet @50.3,27.7 >nw; Mannadi; High Court @46,32; @43,35; Central|Metro @43,38 >e; @43,41
        Government|Estate @41.5,42.5 >se; LIC @38.3,45.7; Thousand Lights; AG-DMS; Teynampet
        Nandanam; Saidapet; Little Mount @24.5,59.5; @22,62; Guindy @19.5,62 >n; Alandur @14,62 >nw
        @9,62; @6,65; Nanganallur|Road @6,66.5 >w; Meenambakkam @6,70.3 >e
        Chennai International Airport @6,73`,
      ],
    },
    {
      id: 'green',
      name: 'Green Line',
      colour: lineColours.green,
      tags: '27.8,66.5',
      routes: [
        `Central Metro; Egmore|Metro @38,38 >n/s; Nehru|Park; Kilpauk; Pachaiyappa's|College
        Shenoy|Nagar; Anna Nagar|East; Anna Nagar|Tower @13,38; @11,38; Thirumangalam @9.5,39.5 >nw
        @8,41; Koyambedu @8,43.5 >e; CMBT; Arumbakkam; Vadapalani @8,51; @8,53; Ashok Nagar @9.7,54.7 >ne
        Ekkattuthangal @12.3,57.3; @14,59; Alandur; St. Thomas Mount @14,66.5 >e`,
      ],
    },
  ],
};
