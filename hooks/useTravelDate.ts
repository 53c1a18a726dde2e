import { useState } from 'react';

/** A screen left open past midnight moves on with the day. A link to the past keeps its error. */
export function useTravelDate(askedDate: string, today: string) {
  const [openedOn] = useState(today);
  return askedDate >= openedOn && askedDate < today ? today : askedDate;
}
