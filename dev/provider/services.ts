export interface Service {
  name: string;
  /** In RailRadar's words. */
  type: string;
  /** From the engine back; `B3` stands for B1, B2 and B3. The classes follow from it. */
  coaches: string;
  /** `all`, `express` (the corridors' capitals) or codes. A place with a time is a halt too. */
  halts: string;
  /**
   * By number: the ends and each change of corridor, with a time where it is fixed (`+1` is the
   * next day), then the run days unless it is daily. The other times follow from the distance.
   */
  trains: Record<string, string>;
  /** Runs again and again through the day, under the next numbers of its direction. */
  everyMin?: number;
  /** The delay wanders between these; below zero the train is on time. */
  delayRangeMin?: [number, number];
  reversesAt?: string;
  isCancelled?: true;
  isUntracked?: true;
  rescheduledByMin?: number;
  /** Where it leaves its route, a place on the other line, and where it rejoins. */
  divertedVia?: string[];
}

const rajdhani = { type: 'Rajdhani Express', coaches: 'LPR B11 PC H1 A5 LPR' };
const shatabdi = { type: 'Shatabdi Express', coaches: 'LPR E2 C14 LPR' };
const vandeBharat = { type: 'Vande Bharat Express', coaches: 'C14 E2' };
const superfast = {
  type: 'Superfast Express',
  coaches: 'SLRD GEN S7 PC B5 A2 H1 GEN LPR',
  halts: 'express',
  delayRangeMin: [-10, 70],
} satisfies Partial<Service>;
const express = { ...superfast, type: 'Mail/Express', coaches: 'SLRD GEN S9 PC B4 A1 GEN LPR' };
const local = { coaches: 'GEN LDS GEN GEN GEN GEN LDS GEN', halts: 'all' };

// prettier-ignore
export const SERVICES: Service[] = [
  { ...rajdhani, name: 'Mumbai Rajdhani', halts: 'BVI ST BRC RTM NAD KOTA', trains: {
    12951: 'MMCT 17:00, NDLS 08:32+1',
    12952: 'NDLS 16:55, MMCT 08:35+1' } },
  { ...rajdhani, name: 'August Kranti Rajdhani', halts: 'BVI VAPI ST BH BRC RTM KOTA SWM MTJ', trains: {
    12953: 'MMCT 17:40, NZM 10:15+1',
    12954: 'NZM 17:25, MMCT 10:05+1' } },
  { ...rajdhani, name: 'Mumbai CSMT Rajdhani', halts: 'KYN NK JL BPL VGLJ GWL AGC', trains: {
    22221: 'CSMT 16:00, MTJ, NZM 09:55+1',
    22222: 'NZM 16:20, MTJ, CSMT 10:45+1' } },
  { ...rajdhani, name: 'Howrah Rajdhani', halts: 'ASN DHN PNME GAYA DDU PRYJ CNB', trains: {
    12301: 'HWH 16:50, NDLS 10:05+1',
    12302: 'NDLS 16:50, HWH 09:55+1' } },
  { ...rajdhani, name: 'Thiruvananthapuram Rajdhani',
    halts: 'KOTA BRC BSR PNVL RN SWV MAO KAWR UD MAJN KGQ CAN CLT SRR TCR ERS ALLP QLN', trains: {
    12431: 'TVC 19:15, BSR, NZM 12:30+2 on tue thu fri',
    12432: 'NZM 06:16, BSR 20:50, ALLP 22:28+1, QLN 00:03+2, TVC 01:50+2 on tue wed sun' } },
  { name: 'Mumbai Duronto', type: 'Duronto Express', coaches: 'LPR M2 B9 PC A3 H1 LPR',
    halts: 'BRC RTM KOTA', trains: {
    22209: 'MMCT 23:10, NDLS 15:55+1',
    22210: 'NDLS 22:10, MMCT 15:35+1' } },
  { ...shatabdi, name: 'Bhopal Shatabdi', halts: 'MTJ AGC MRA GWL VGLJ LAR BPL', trains: {
    12001: 'RKMP 15:10, MTJ, NDLS 23:50',
    12002: 'NDLS 06:00, MTJ, RKMP 14:40' } },
  { ...shatabdi, name: 'Amritsar Shatabdi', halts: 'UMB SIR LDH PGW JUC BEAS', trains: {
    12013: 'NDLS 16:30, ASR 22:45',
    12014: 'ASR 04:55, NDLS 11:02' } },
  { ...vandeBharat, name: 'Varanasi Vande Bharat', halts: 'CNB PRYJ', trains: {
    22435: 'BSB 15:00, PRYJ, NDLS 23:00 on mon tue wed fri sat sun',
    22436: 'NDLS 06:00, PRYJ, BSB 14:00 on mon tue wed fri sat sun' } },
  { ...vandeBharat, name: 'Mysuru Vande Bharat', halts: 'KPD KJM SBC', trains: {
    20607: 'MAS 05:50, MYS 12:20',
    20608: 'MYS 13:05, MAS 19:20' } },
  { ...shatabdi, name: 'Ahmedabad Tejas', type: 'Tejas Express', halts: 'BVI VAPI ST BH BRC ND', trains: {
    82901: 'MMCT 15:45, BRC, ADI 22:10',
    82902: 'ADI 06:40, BRC, MMCT 13:05' } },
  { ...superfast, name: 'Karnataka Express', trains: {
    12627: 'SBC 19:20, MMR, MTJ, NDLS 09:00+2',
    12628: 'NDLS 20:20, MTJ, MMR, SBC 12:00+2' } },
  { ...superfast, name: 'Tamil Nadu Express', halts: 'BZA WL BPQ NGP ET BPL VGLJ GWL AGC NZM', trains: {
    12621: 'MAS 22:00, ET, MTJ, NDLS 06:30+2',
    12622: 'NDLS 21:05, MTJ, ET, MAS 06:15+2' } },
  { ...superfast, name: 'Golden Temple Mail', coaches: 'SLRD GEN S6 PC M2 B4 A2 H1 GEN LPR', trains: {
    12903: 'BDTS 18:45, BVI, NDLS, ASR 23:40+1',
    12904: 'ASR 18:55, NDLS, BVI, BDTS 23:35+1' } },
  { ...superfast, name: 'Paschim Express', trains: {
    12925: 'MMCT 11:25, NDLS, ASR 19:50+1',
    12926: 'ASR 07:20, NDLS, MMCT 14:55+1' } },
  { ...superfast, name: 'Punjab Mail', delayRangeMin: [45, 150], trains: {
    12137: 'CSMT 19:35, MTJ, NDLS, ASR 05:10+2',
    12138: 'ASR 21:45, NDLS, MTJ, CSMT 07:35+2' } },
  { name: 'Bandra Garib Rath', type: 'Garib Rath Express', coaches: 'LPR M16 LPR',
    halts: 'BVI ST BRC RTM KOTA MTJ', trains: {
    12909: 'BDTS 17:30, BVI, NZM 10:40+1 on thu',
    12910: 'NZM 15:35, BVI, BDTS 08:10+1 on fri' } },
  { ...express, name: 'Vivek Express', type: 'Superfast Express', reversesAt: 'VSKP', trains: {
    22503: 'CAPE 17:25, KYJ, KTYM, AWY, TCR, GDR, BZA, DBRG 20:50+3',
    22504: 'DBRG 19:35, BZA, GDR, TCR, AWY, KTYM, KYJ, CAPE 21:55+3' } },
  { ...superfast, name: 'Pune Intercity', coaches: 'SLRD D12 C2 LPR', halts: 'DR TNA LNL', trains: {
    12127: 'CSMT 06:40, KYN, PUNE 10:00',
    12128: 'PUNE 17:55, KYN, CSMT 21:05' } },
  { ...express, name: 'Netravati Express', divertedVia: ['AWY', 'KTYM', 'KYJ'], trains: {
    16345: 'LTT 11:40, PNVL, TVC 18:05+1' } },
  { ...express, name: 'Netravati Express', trains: {
    16346: 'TVC 09:15, PNVL, LTT 17:05+1' } },
  { ...express, name: 'Amritsar Express', isUntracked: true, trains: {
    11057: 'CSMT 23:55, MTJ, NDLS, ASR 14:30+2',
    11058: 'ASR 08:50, NDLS, MTJ, CSMT 00:05+2' } },
  { ...express, name: 'Janata Express', coaches: 'SLRD GEN S8 D4 GEN SLRD', isCancelled: true, trains: {
    19024: 'ASR 04:30, NDLS, MMCT 19:10+1' } },
  { ...express, name: 'Toofan Express', rescheduledByMin: 13 * 60, trains: {
    13008: 'NDLS 06:00, HWH 09:20+1' } },
  { ...superfast, name: 'Delhi - Mumbai Festival Special', type: 'Train on Demand',
    coaches: 'LPR S6 B4 A2 H1 PC C3 E1 LPR', trains: {
    '04001': 'MMCT 13:30, NDLS 10:50+1',
    '04002': 'NDLS 23:40, MMCT 21:00+1' } },
  { ...express, name: 'Amritsar - Kanniyakumari All Stations Special', halts: 'all', trains: {
    '04543': 'ASR 05:10, NDLS, BSR, CAPE 09:30+3' } },
  { ...local, name: 'Kota - Ratlam Passenger', type: 'Passenger', trains: {
    59803: 'RTM 15:20, KOTA 21:50',
    59804: 'KOTA 07:05, RTM 13:40' } },
  { ...local, name: 'Kalyan Local', type: 'EMU', delayRangeMin: [-4, 10], trains: {
    95701: 'CSMT 18:10, KYN 19:15',
    95702: 'KYN 08:05, CSMT 09:10' } },
  // These three keep an on-time, a late and a very late train on New Delhi's board at any hour.
  { ...local, name: 'Panipat - Palwal MEMU', type: 'MEMU', everyMin: 96, delayRangeMin: [0, 0], trains: {
    64402: 'PNP 00:20, NDLS 02:35, PWL 04:00' } },
  { ...local, name: 'Mathura - Ghaziabad EMU', type: 'EMU', everyMin: 96, delayRangeMin: [4, 14], trains: {
    64901: 'MTJ 00:05, NDLS 03:10, GZB 03:50' } },
  { ...local, name: 'Aligarh - New Delhi MEMU', type: 'MEMU', everyMin: 96, delayRangeMin: [20, 38], trains: {
    64101: 'ALJN 00:15, NDLS 03:15' } },
];
