/** The stations between which a traveller to or through a city chooses, by road or metro. */
const CITIES = {
  Agra: 'AGC AF IDH RKM',
  Ahmedabad: 'ADI SBIB SBT ASV MAN',
  Ajmer: 'AII MDJN',
  Alipurduar: 'NOQ APDJ',
  Amravati: 'BD AMI',
  Ayodhya: 'AY AYC',
  Bareilly: 'BE BC IZN',
  Bengaluru: 'SBC YPR SMVB BNC KJM BAND YNK',
  Bhopal: 'BPL RKMP SHRN',
  Bhubaneswar: 'BBS BBSN',
  Bikaner: 'BKN LGH',
  Chennai: 'MAS MS MASS MSB PER TBM',
  Coimbatore: 'CBE PTJ',
  Daund: 'DD DDCC',
  Delhi: 'NDLS NZM DLI ANVT DEE DEC DSJ',
  Deoghar: 'JSME DGHR',
  Guwahati: 'GHY KYQ',
  Hyderabad: 'SC HYB KCG CHZ BMT LPI',
  Jabalpur: 'JBP MML',
  Jaipur: 'JP GADJ DPA KWP',
  Jalandhar: 'JUC JRC',
  Jamnagar: 'JAM HAPA',
  Jodhpur: 'JU BGKT',
  Kakinada: 'CCT COA',
  Kanpur: 'CNB CPA GOY',
  Katni: 'KTE KMZ KTES',
  Kochi: 'ERS ERN',
  Kolkata: 'HWH SDAH KOAA SHM SRC',
  Lucknow: 'LKO LJN GTNR ASH BNZ',
  Mangaluru: 'MAQ MAJN',
  Mumbai: 'CSMT MMCT LTT BDTS DR DDR',
  Nagpur: 'NGP AJNI NITR',
  Patna: 'PNBE DNR RJPB PPTA',
  Prayagraj: 'PRYJ PCOI SFG PYGS PRRB',
  Pune: 'PUNE HDP',
  Ranchi: 'RNC HTE',
  Sambalpur: 'SBP SBPY',
  Siliguri: 'NJP SGUJ',
  Surat: 'ST UDN',
  Thiruvananthapuram: 'TVC TVCN',
  Tirupati: 'TPTY RU TCNR',
  Varanasi: 'BSB BNRS BCY',
  Visakhapatnam: 'VSKP DVD',
  Warangal: 'WL KZJ',
};

export const CITY_STATIONS = Object.values(CITIES).map((codes) => codes.split(' '));

/** The main stations of a station's city, itself included. */
export const cityStations = (code: string): readonly string[] =>
  CITY_STATIONS.find((codes) => codes.includes(code)) ?? [code];

export const cityName = (code: string): string | undefined =>
  Object.keys(CITIES)[CITY_STATIONS.findIndex((codes) => codes.includes(code))];

export const isSameCity = (code: string, otherCode: string) =>
  cityStations(code).includes(otherCode);
