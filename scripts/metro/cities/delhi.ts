import { lineColours } from '../inks';
import type { CityLayout } from '../layout';

export const delhi: CityLayout = {
  cityId: 'delhi',
  title: 'Delhi Metro',
  version: '2026-06',
  alsoCredit: '© 2025 Vonter',
  size: [157, 142],
  keyAt: [2, 108],
  rivers: ['92,-2 92,42 98,48 98,66 104,72 104,80 126,102 126,148'],
  captions: {
    Yamuna: [87, 16],
    Gurugram: [69, 128],
    Faridabad: [86, 127],
    Noida: [133, 100],
    Ghaziabad: [141, 42],
  },
  walks: [
    ['Noida Sector 52', 'Noida Sector 51'],
    ['Dhaula Kuan', 'Durgabai Deshmukh South Campus'],
  ],
  railway: {
    'New Delhi': 'NDLS',
    'Chandni Chowk': 'DLI',
    'Sarai Kale Khan - Nizamuddin': 'NZM',
    'Anand Vihar': 'ANVT',
    'Shastri Nagar': 'DEE',
    Shahdara: 'DSA',
    'Pratap Nagar': 'SZM',
    ITO: 'TKJ',
    'Old Faridabad': 'FDB',
    'Raja Nahar Singh': 'BVH',
    'Samaypur Badli': 'BHD',
    'Nangloi Railway Station': 'NNO',
  },
  lines: [
    {
      id: 'red',
      name: 'Red Line',
      colour: lineColours.red,
      tags: '29,10.8 143,19.8',
      routes: [
        `Rithala @31,13 >sw; Rohini West; Rohini East @35.5,17.5; Madhuban Chowk @39,21 >ww
        Kohat Enclave >ne; Netaji Subhash Place @47,29 >ee; Keshav Puram @50.3,32.3 >ne
        Kanhaiya Nagar @52.5,34.5 >sw; @54,36; Inderlok @56,36 >n; Shastri|Nagar >s/n; Pratap|Nagar
        Pul|Bangash; Tis|Hazari @71.5,36; Kashmere Gate @76,36 >ne; Shastri|Park @97,36 >n
        Seelampur @102,36 >s; Welcome @108,36 >ne; Shahdara @113.5,36 >s/n; Mansarovar|Park; Jhilmil
        Dilshad|Garden @124.5,36; @128,36; Shaheed Nagar @129.5,34.5 >se; Raj Bagh; Rajendra Nagar
        Shyam Park; Mohan Nagar; Arthala; Hindon River; Shaheed Sthal @142,22`,
      ],
    },
    {
      id: 'yellow',
      name: 'Yellow Line',
      colour: lineColours.yellow,
      tags: '49,4 40,133.8',
      routes: [
        `Samaypur Badli @44,4 >sw; Rohini Sector 18, 19 @46.5,6.5; Haiderpur Badli Mor @50,10 >ww
        Jahangirpuri @52.4,12.4 >ne; Adarsh|Nagar @55.5,15.5; Azadpur @58,18 >ee; @61,21
        Model|Town @64.5,21 >s; @68,21; GTB Nagar @69.5,22.5 >ne; Vishwa Vidyalaya
        Vidhan Sabha @74.5,27.5; @76,29; Civil Lines @76,31 >e; Kashmere Gate
        Chandni Chowk @76,42 >w; Chawri Bazaar; New Delhi @76,50 >e; Rajiv|Chowk @76,57 >ne
        Patel Chowk @76,65.7 >w; Central Secretariat @76,70; Seva Teerth; Lok Kalyan Marg
        Jor Bagh @76,79.5; Dilli Haat -|INA @76,84 >sw; A.I.I.M.S. >w; Green Park
        Hauz Khas @76,99 >nw; Malviya Nagar @76,103 >w; Saket @76,105.5; @76,107
        Qutab Minar @74,109 >se; Chhatarpur; Sultanpur; Ghitorni; Arjan Garh
        Guru Dronacharya @63.5,119.5; @62,121; Sikanderpur @52,121 >ne; M G Road @46,121 >n
        @43,121; @40,124; IFFCO Chowk @40,126.5 >w; Millennium City|Centre Gurugram @40,131`,
      ],
    },
    {
      id: 'blue',
      name: 'Blue Line',
      colour: lineColours.blue,
      tags: '14,95.6 143,70.4 145,52',
      branchesRunTo: 'Dwarka Sector 21',
      routes: [
        `Dwarka Sector 21 @10,92 >se; Dwarka Sector 8 >e; Dwarka Sector 9; Dwarka Sector 10
        Dwarka Sector 11; Dwarka Sector 12; Dwarka Sector 13; Dwarka Sector 14; Dwarka @10,68
        @10,65; Dwarka Mor @11.2,63.8 >nw; Nawada; Uttam Nagar West; Uttam Nagar East @16.6,58.4
        @18,57; Janakpuri|West @21,57; Janakpuri|East @24.7,57 >s/n; Tilak|Nagar; Subhash|Nagar
        Tagore|Garden @34.3,57; Rajouri|Garden @38,57 >ne; Ramesh|Nagar @42,57 >s/n; Moti|Nagar
        Kirti|Nagar @49,57; Shadipur; Patel|Nagar; Rajendra|Place; Karol|Bagh; Jhandewalan
        Ramakrishna|Ashram Marg @67,57; Rajiv Chowk; Barakhambha|Road @80.8,57 >s
        Mandi|House @86,57 >ne; Supreme|Court @90.5,57 >s; Indraprastha @94.2,57 >n
        Yamuna Bank @102,57 >ee; Akshardham @106,61 >ne; @109,64; Mayur|Vihar - I @109,70 >nw
        @109,72; Mayur Vihar Extension @111,74 >ne; New Ashok Nagar; Noida Sector 15
        Noida Sector 16; Noida Sector 18 @119,82; Botanical|Garden @122,85 >sw; @124,87
        Noida Golf|Course @126.5,87 >s/n; Noida City|Centre; Noida|Sector 34 @134,87
        Noida|Sector 52 @139,87; @141.5,87; @143,85.5; Noida Sector 61 @143,82 >e; Noida Sector 59
        Noida Sector 62; Noida|Electronic City @143,73.3`,
        `Yamuna Bank; Laxmi|Nagar @105,54 >nw; @107,52; Nirman|Vihar @109.5,52 >s
        Preet|Vihar @114.5,52; Karkarduma @119,52 >ne; Anand|Vihar @129,52 >n; Kaushambi
        Vaishali @141,52`,
      ],
    },
    {
      id: 'green',
      name: 'Green Line',
      colour: lineColours.green,
      tags: '3.5,15.8 59,43',
      branchesRunTo: 'Brigadier Hoshiyar Singh',
      routes: [
        `Inderlok; @56,41; @53,44; Ashok Park|Main @47,44 >n; Punjabi|Bagh >s
        Punjabi|Bagh West @38,44 >nw; Shivaji|Park @32,44 >s/n; Madipur; Paschim|Vihar East
        Paschim|Vihar West; Peera|Garhi; Udyog|Nagar; Surajmal|Stadium; Nangloi @9,44; @7,44
        Nangloi Railway Station @3.5,40.5 >ne; @2,39; Rajdhani Park @2,36.5 >e; Mundka
        Mundka Industrial Area; Ghevra; Tikri Kalan; Tikri Border; Pandit Shree Ram Sharma
        Bahadurgarh City; Brigadier Hoshiyar Singh @2,18`,
        `Kirti Nagar; Satguru|Ramsingh Marg @49,49.5 >e; @49,46; Ashok Park Main`,
      ],
    },
    {
      id: 'violet',
      name: 'Violet Line',
      colour: lineColours.violet,
      tags: '84,37.7 96,139.7',
      routes: [
        `Kashmere Gate; Lal Quila @81,41 >ne; Jama Masjid @84,44; @86,46; Delhi Gate @86,48 >e
        ITO @86,51; Mandi House; @86,59.5; Janpath @81.5,64 >se; @77,68.5
        Central Secretariat @77,70; @77,72; Khan Market @79.5,74.5 >ne; Jawaharlal Nehru Stadium
        Jangpura @85,80; @87,82; Lajpat|Nagar @87,84 >sw; @87,86; Moolchand @89,88 >ne
        Kailash Colony; Nehru Place @94,93; @96,95; Kalkaji|Mandir @96,99 >sw
        Govind Puri @96,104 >e; Harkesh Nagar Okhla; Jasola Apollo; Sarita Vihar; Mohan Estate
        Tughlakabad; Badarpur; Sarai; N.H.P.C. Chowk; Mewala Maharajpur; Sector 28; Badhkal Mor
        Old Faridabad; Neelam Chowk Ajronda; Bata Chowk; Escorts Mujesar; Sant Surdas (Sihi)
        Raja Nahar Singh @96,137.5`,
      ],
    },
    {
      id: 'pink',
      name: 'Pink Line',
      colour: lineColours.pink,
      tags: '120,12.8 41.5,50.5',
      routes: [
        `Maujpur-Babarpur @108,25 >w; Yamuna Vihar @108,20.5; @108,18; Bhajanpura @105,15 >ne
        Khajuri Khas; Nanaksar - Sonia Vihar @99,9; @97,7; Soorghat @87.5,7 >s/n
        Jagatpur -|Wazirabad; Jharoda|Majra; Burari @72,7; @69,7; Majlis Park @65,11 >se; Azadpur
        Shalimar Bagh; Netaji Subhash Place; Shakurpur @42,34 >nw; @38,38; Punjabi Bagh West
        ESI - Basaidarapur >w; Rajouri Garden; @38,63; Mayapuri @39.5,64.5 >ne; Naraina Vihar
        Delhi Cantt @45,70; Durgabai Deshmukh|South Campus @54,79 >sw
        Sir M. Vishweshwaraiah|Moti Bagh @57.7,82.7; @59,84; Bhikaji|Cama Place @63,84 >s
        Sarojini|Nagar @68,84 >n; Dilli Haat - INA; South|Extension @81,84; Lajpat Nagar; @91,84
        Vinobapuri @93,82 >se; Ashram; Sarai Kale Khan -|Nizamuddin @100.5,74.5 >nw; @105,70
        Mayur Vihar - I; Shree Ram Mandir|Mayur Vihar @116,70 >n; @122,70
        Trilokpuri Sanjay Lake @125,67 >se; East Vinod Nagar - Mayur Vihar - II
        Mandawali - West Vinod Nagar @131,61; @133,59; IP Extension @133,57 >e; @133,55; @131,53
        Anand Vihar @129,53; @120,53; Karkarduma; Karkarduma Court @115.5,48.5 >ne; Krishna Nagar
        East Azad Nagar @110,43; @108,41; Welcome; Jaffrabad >w; Maujpur-Babarpur @108,25`,
        `Shiv Vihar @118,15 >se; Johri Enclave; Gokulpuri; Maujpur-Babarpur`,
      ],
    },
    {
      id: 'magenta',
      name: 'Magenta Line',
      colour: lineColours.magenta,
      tags: '16.2,49.4 32,28.4 117.3,89.8',
      routes: [
        `Krishna Park Extension @21,51.3 >w; Janakpuri West; @21,62
        Dabri Mor -|Janakpuri South @24.5,65.5 >ne; Dashrath Puri; Palam
        Sadar Bazar|Cantonment @34.5,75.5; Terminal 1 IGI Airport @45,86 >sw; Shankar Vihar
        Vasant Vihar; Munirka @56,97; @58,99; R. K. Puram @62,99 >s; IIT Delhi @68,99; Hauz Khas
        Panchsheel|Park @80.3,99 >s/n; Chirag|Delhi; Greater|Kailash; Nehru|Enclave @91.5,99
        Kalkaji Mandir; Okhla|NSIC @99.5,99 >n/s; Sukhdev|Vihar; Jamia|Millia|Islamia; Okhla|Vihar
        Jasola Vihar|Shaheen Bagh; Kalindi|Kunj @117.5,99; @119.5,99; @122,96.5
        Okhla Bird|Sanctuary @122,93.3 >e; Botanical Garden`,
        `Majlis Park; @61,7; Bhalaswa @57,7 >n; @53,7; Haiderpur Badli Mor
        Haiderpur Village @46,14 >nw; North Pitampura -|Prashant Vihar @42.8,17.2 >se
        Madhuban Chowk; Deepali Chowk @35,25 >sw`,
      ],
    },
    {
      id: 'grey',
      name: 'Grey Line',
      colour: lineColours.grey,
      tags: '3.5,79',
      routes: [`Dwarka; Nangli @6,68 >n; @4,68; @2,70; Najafgarh @2,72 >e; Dhansa|Bus Stand @2,76`],
    },
    {
      id: 'airport',
      name: 'Airport Express',
      colour: lineColours.orange,
      tags: '5,102',
      routes: [
        `New Delhi; @72,54; @72,60; Shivaji Stadium @67,65 >nw; @58,74; Dhaula|Kuan @54,74 >n; @44,74
        Delhi Aerocity @34,84 >nw; IGI Airport @29,89; @26,92; Dwarka Sector 21; @5,92; @2,95
        Yashobhoomi|Dwarka Sector 25 @2,99 >e`,
      ],
    },
    {
      id: 'aqua',
      name: 'Aqua Line',
      colour: lineColours.aqua,
      tags: '139,139.7',
      routes: [
        `Noida Sector 51 @139,91 >e; Rainbow; Noida Sector 76; Noida Sector 101; Noida Sector 81; NSEZ
        Noida Sector 83; Noida Sector 137; Noida Sector 142; Noida Sector 143; Noida Sector 144
        Noida Sector 145; Noida Sector 146; Noida Sector 147; Noida Sector 148; Knowledge Park II
        Pari Chowk; Alpha 1; Delta 1; GNIDA Office; Depot @139,137.5`,
      ],
    },
    {
      id: 'rapid',
      name: 'Rapid Metro',
      colour: lineColours.slate,
      tags: '52,137.7',
      routes: [
        `Sector 55–56 @52,135.5 >e; Sector 54 Chowk; Sector 53-54; Sector 42-43; DLF Phase 1
        Sikanderpur; DLF Phase 2 @52,116.5 >ee; @49,113.5; Belvedere Towers @49,112 >w
        Cyber City @49,109.5; @49,107; Moulsari Avenue @52,107 >n; @55,107; Phase 3 @55,110.7 >e
        @55,113.5; DLF Phase 2 @52,116.5`,
      ],
    },
  ],
};
