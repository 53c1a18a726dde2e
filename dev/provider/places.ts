import { readStarterStations } from '@/scripts/stations/table';
import type { Position } from '@/src/domain/geo';
import { Refusal } from './call';

export interface Place extends Position {
  code: string;
  name: string;
  /** Only where a city has several stations. */
  city?: string;
}

/** What the starter list lacks. Positions: DataMeet (CC0) and © OpenStreetMap contributors. */
const SMALL_PLACES = `
  OKA Okhla 28.559 77.265, TKD Tughlakabad 28.512 77.294, BVH Ballabgarh 28.341 77.313,
  AST Asaoti 28.251 77.324, PWL Palwal 28.152 77.342, HDL Hodal 27.886 77.389,
  KSV Kosi Kalan 27.789 77.446, CHJ Chhata 27.712 77.503, VRBD Vrindaban Road 27.555 77.623,
  BXN Bayana Jn 26.916 77.297, HAN Hindaun City 26.756 77.032, SMVJ Shri Mahaveerji 26.684 76.968,
  GGC Gangapur City 26.469 76.728, NNW Narayanpur Tatwara 26.344 76.636, MLZ Malarna 26.231 76.535,
  IDG Indargarh 25.728 76.233, LKE Lakheri 25.640 76.192, KPZ Kapren 25.445 76.086,
  DARA Dara 24.833 76.006, MKX Morak 24.731 75.973, RMA Ramganj Mandi 24.645 75.939,
  BWM Bhawani Mandi 24.419 75.830, SGZ Shamgarh 24.191 75.643, SVA Suwasra 24.070 75.648,
  CMU Chau Mahla 23.948 75.601, VMA Vikramgarh Alot 23.765 75.538, MEP Mahidpur Road 23.568 75.500,
  KUH Khachrod 23.443 75.286, BMI Bamnia 23.096 74.759, THDR Thandla Road 23.033 74.667,
  MGN Meghnagar 22.907 74.540, LMK Limkheda 22.834 73.985, PPD Piplod 22.819 73.909,
  DRL Derol 22.630 73.462, SMLA Samlaya Jn 22.484 73.302, MYG Miyagam Karjan 22.051 73.120,
  PLJ Palej 21.922 73.072, KSB Kosamba Jn 21.464 72.955, KIM Kim 21.400 72.927,
  SYN Sayan 21.317 72.890, SCH Sachin 21.078 72.874, AML Amalsad 20.811 72.956,
  BIM Bilimora Jn 20.763 72.970, UVD Udvada 20.461 72.919, BLD Bhilad 20.275 72.887,
  SJN Sanjan 20.192 72.821, GVD Gholvad 20.087 72.738, DRD Dahanu Road 19.991 72.743,
  VGN Vangaon 19.883 72.763, BOR Boisar 19.799 72.762, PLG Palghar 19.698 72.772,
  SAH Saphale 19.577 72.822, BYR Bhayandar 19.312 72.853, MDD Malad 19.187 72.849,

  SZM Subzi Mandi 28.669 77.200, NUR Narela 28.847 77.086, SNP Sonipat 28.989 77.017,
  SMK Samalkha 29.240 77.003, RPJ Rajpura Jn 30.486 76.594, SIR Sirhind Jn 30.624 76.383,
  DER Dadri 28.538 77.537, KRJ Khurja Jn 28.206 77.819, HRS Hathras Jn 27.625 78.137,
  FZD Firozabad 27.147 78.387, PHD Phaphund 26.632 79.555, SRO Sirathu 25.651 81.318,
  BBU Bhabua Road 25.173 83.619, DKAE Dankuni 22.677 88.291, GYN Gyanpur Road 25.280 82.427,
  SLGR Simaluguri Jn 26.917 94.757, FKG Furkating Jn 26.466 94.003, HJI Hojai 26.002 92.852,

  DAA Datia 25.641 78.456, CSN Chalisgaon Jn 20.464 74.999, DI Dombivli 19.218 73.087,
  GC Ghatkopar 19.086 72.909, BY Byculla 18.977 72.833, YNK Yelahanka Jn 13.103 77.593,
  SPE Sullurupeta 13.696 80.018, TRL Tiruvallur 13.116 79.913, KGI Kengeri 12.918 77.484,
  RMGM Ramanagaram 12.720 77.283, S Shrirangapatna 12.425 76.678,

  BIRD Bhiwandi Road 19.269 73.046, PEN Pen 18.736 73.087, ROHA Roha 18.446 73.124,
  MNI Mangaon 18.247 73.276, VEER Veer 18.114 73.331, KHED Khed 17.712 73.409,
  SVX Savarda 17.405 73.516, SGR Sangameshwar Road 17.202 73.546, ADVI Adavali 16.922 73.593,
  RAJP Rajapur Road 16.635 73.627, VBW Vaibhavwadi Road 16.512 73.708,
  SNDD Sindhudurg 16.111 73.679, KUDL Kudal 16.018 73.678, SWV Sawantwadi Road 15.867 73.785,
  PERN Pernem 15.708 73.817, CNO Canacona 15.007 74.039, ANKL Ankola 14.645 74.333,
  GOK Gokarna Road 14.583 74.367, KT Kumta 14.437 74.421, HNA Honnavar 14.317 74.433,
  MRDW Murdeshwar 14.100 74.505, BTJL Bhatkal 13.989 74.566, BYNR Mookambika Road 13.873 74.633,
  KUDA Kundapura 13.613 74.728, MULK Mulki 13.069 74.805, SL Surathkal 12.989 74.806,
  KZE Kanhangad 12.320 75.085, PAY Payyanur 12.092 75.195, MAHE Mahe 11.699 75.547,
  BDJ Vadakara 11.593 75.587, QLD Koyilandy 11.446 75.694, FK Ferok 11.175 75.830,
  KTU Kuttippuram 10.846 76.033, PTB Pattambi 10.802 76.181, WKI Wadakkanchery 10.649 76.237,
  CKI Chalakudi 10.302 76.322, AFK Angamaly 10.184 76.378, SRTL Cherthala 9.691 76.325,
  AMPA Ambalappuzha 9.386 76.364, HAD Haripad 9.280 76.462, KPY Karunagappalli 9.065 76.544,
  VAK Varkala 8.741 76.723, KZT Kulitturai 8.302 77.219`;

const CITIES = {
  Delhi: ['NDLS', 'NZM', 'DLI', 'ANVT', 'DEE', 'DEC'],
  Mumbai: ['MMCT', 'BDTS', 'CSMT', 'LTT', 'DR', 'DDR', 'BVI'],
  Bengaluru: ['SBC', 'BNC', 'YPR', 'SMVB'],
  Chennai: ['MAS', 'MS'],
  Kolkata: ['HWH', 'SDAH', 'KOAA'],
};

const cityOf = (code: string) =>
  Object.entries(CITIES).find(([, codes]) => codes.includes(code))?.[0];

const mainStations = readStarterStations().flatMap(({ code, name, position }) =>
  position ? { code, name, ...position } : [],
);
const smallPlaces = [...SMALL_PLACES.matchAll(/(\w+) (\D+) ([\d.]+) ([\d.]+)/g)].map(
  ([, code = '', name = '', lat, lng]) => ({ code, name, lat: Number(lat), lng: Number(lng) }),
);

export const PLACES = new Map<string, Place>(
  [...smallPlaces, ...mainStations].map((place) => [
    place.code,
    { ...place, city: cityOf(place.code) },
  ]),
);

export function placeOf(code: string): Place {
  const place = PLACES.get(code);
  if (!place) throw new Refusal(404, 'STATION_NOT_FOUND', `Station ${code} not found`);
  return place;
}
