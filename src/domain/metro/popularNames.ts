/** What people call a station, or once did, by its name on the map. */
export const POPULAR_NAMES: Record<string, string[] | undefined> = {
  'Rajiv Chowk': ['Connaught Place', 'CP'],
  'Millennium City Centre Gurugram': ['HUDA City Centre'],
  'Kashmere Gate': ['ISBT'],
  'Lal Quila': ['Red Fort'],
  'Jawaharlal Nehru Stadium': ['JLN Stadium'],
  'M G Road': ['MG Road'],
  Rainbow: ['Noida Sector 50'],
  'IGI Airport': ['Airport', 'Airport T3', 'Airport Terminal 3'],
  'Terminal 1 IGI Airport': ['Airport T1'],

  'CSMI Airport International T2': ['Airport', 'Airport Terminal 2'],
  'CSMI Airport Domestic T1': ['Airport', 'Airport Terminal 1'],

  // In Bengaluru and in Kolkata
  'Mahatma Gandhi Road': ['MG Road'],
  'Rashtreeya Vidyalaya Road': ['RV Road'],
  'Krishna Rajendra Market': ['KR Market'],
  'Jaya Prakash Nagar': ['JP Nagar'],
  Halasuru: ['Ulsoor'],

  'Mahatma Gandhi Bus Station': ['MGBS'],

  'Jai Hind': ['Airport', 'Biman Bandar'],
  'Mahanayak Uttam Kumar': ['Tollygunge'],
  'Kavi Subhash': ['New Garia'],
  'Hemanta Mukhopadhyay': ['Ruby'],
  'Salt Lake Sector V': ['Salt Lake Sector 5'],
};
