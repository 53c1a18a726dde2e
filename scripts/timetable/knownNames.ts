/**
 * Names that the feed lacks, by the odd number of each pair of trains. They are model-written, and
 * no railway source confirms them.
 */

/** Shown in place of a short name that would mislead: `S KRANTI` is elsewhere a Sampark Kranti. */
export const FULL_NAMES: Record<string, string> = {
  12001: 'BHOPAL SHATABDI',
  12393: 'SAMPOORNA KRANTI',
  12561: 'SWATANTRATA SENANI',
  12903: 'GOLDEN TEMPLE MAIL',
  15127: 'KASHI VISHWANATH',
};

/** Former and popular names. A search finds them, and no screen shows them. */
export const POPULAR_NAMES: Record<string, string[]> = {
  11061: ['Pawan Express'],
  12101: ['Gyaneshwari Express'],
  12121: ['Madhya Pradesh Sampark Kranti', 'MP Sampark Kranti'],
  12155: ['Shaan e Bhopal Express'],
  12191: ['Shridham Express'],
  12329: ['West Bengal Sampark Kranti'],
  12401: ['Nanda Devi Express'],
  12423: ['Guwahati Rajdhani'],
  12447: ['Uttar Pradesh Sampark Kranti', 'UP Sampark Kranti'],
  12615: ['GT Express'],
  12621: ['TN Express'],
  12627: ['KK Express'],
  12629: ['Karnataka Sampark Kranti'],
  12649: ['Karnataka Sampark Kranti'],
  12671: ['Blue Mountain Express'],
  12707: ['Andhra Pradesh Sampark Kranti', 'AP Sampark Kranti'],
  12753: ['Marathwada Sampark Kranti'],
  12819: ['Odisha Sampark Kranti'],
  12825: ['Jharkhand Sampark Kranti'],
  12903: ['Frontier Mail'],
  12957: ['Swarna Jayanti Rajdhani'],
  13051: ['Kalka Mail'],
  16381: ['Jayanti Janata Express'],
  16525: ['Island Express'],
  18477: ['Kalinga Utkal Express'],
  19019: ['Dehradun Express'],
  20805: ['AP Express'],
};
