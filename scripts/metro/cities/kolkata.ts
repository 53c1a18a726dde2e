import { lineColours } from '../inks';
import type { CityLayout } from '../layout';

export const kolkata: CityLayout = {
  cityId: 'kolkata',
  title: 'Kolkata Metro',
  version: '2026-06',
  size: [68, 90],
  keyAt: [2, 70],
  rivers: ['19,-2 19,19 13,25 13,38 6,45 -5,45'],
  captions: { Hooghly: [13, 15] },
  railway: {
    Howrah: 'HWH',
    Sealdah: 'SDAH',
    Belgachia: 'KOAA',
    'Dum Dum': 'DDJ',
    'Dum Dum Cantonment': 'DDC',
    Dakshineshwar: 'DAKE',
    Majerhat: 'MJT',
    'Rabindra Sarobar': 'TLG',
  },
  lines: [
    {
      id: 'blue',
      name: 'Blue Line',
      colour: lineColours.blue,
      tags: '24,8.2 46,73.5',
      routes: [
        `Dakshineshwar @24.5,6 >n; @28,6; Baranagar @30,8 >ne; @32,10; Noapara @32,12.5 >w
        Dum Dum @32,16; @32,18; Belgachia @30.5,19.5 >se; Shyambazar
        Shobhabazar Sutanuti @26.3,23.7; @25,25; Girish Park @25,27 >e; Mahatma Gandhi Road; Central
        Chandni Chowk @25,33.6; Esplanade @25,37 >sw; Park Street @25,40.5 >e; Maidan; Rabindra Sadan
        Netaji Bhavan; Jatin Das Park; Kalighat; Rabindra Sarobar; Mahanayak Uttam Kumar @25,57
        @25,59; Netaji @26.5,60.5 >ne; Masterda Surya Sen; Gitanjali; Kavi Nazrul @34,68; @37,71
        Shahid|Khudiram @39.5,71 >s; Kavi Subhash @46,71 >e`,
      ],
    },
    {
      id: 'green',
      name: 'Green Line',
      colour: lineColours.green,
      tags: '3.5,35.2 60,30.2',
      routes: [
        `Howrah|Maidan @3,33 >n; Howrah @9,33; Mahakaran @17.5,33; @19,33; @23,37; Esplanade
        Sealdah @33,37 >s; Phoolbagan @39,37; @41,37; Salt Lake Stadium @42.7,35.3 >se
        Bengal Chemical; City Centre; Central Park @48.5,29.5; @50,28; Karunamoyee @53,28 >n
        Salt Lake|Sector V @60,28`,
      ],
    },
    {
      id: 'purple',
      name: 'Purple Line',
      colour: lineColours.purple,
      tags: '16,67.2',
      routes: [
        `Joka @16,65 >w; Thakurpukur; Sakher Bazar; Behala Chowrasta; Behala Bazar; Taratala
        Majerhat @16,50`,
      ],
    },
    {
      id: 'yellow',
      name: 'Yellow Line',
      colour: lineColours.yellow,
      tags: '54,5.3',
      routes: [
        `Noapara; Dum Dum|Cantonment @39,12.5 >s; Jessore|Road @45.5,12.5; @48,12.5; Jai Hind @53,7.5 >se`,
      ],
    },
    {
      id: 'orange',
      name: 'Orange Line',
      colour: lineColours.orange,
      tags: '46,42.8',
      routes: [
        `Beleghata @46,45 >e; Barun Sengupta; Ritwik Ghatak; VIP Bazar; Hemanta Mukhopadhyay
        Kavi Sukanta; Jyotirindra Nandi; Satyajit Ray; Kavi Subhash`,
      ],
    },
  ],
};
