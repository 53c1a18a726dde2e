export type BerthCode = 'LB' | 'MB' | 'UB' | 'SL' | 'SM' | 'SU';

/** The two facing tiers and the side tier, each from the floor up, in the order of their numbers. */
type Tiers<Berth> = [Berth[], Berth[], Berth[]];

interface Layout {
  tiers: Tiers<BerthCode>;
  /** Berths beyond the whole bays lie differently in each make of coach. */
  wholeBays: number;
}

const THREE_HIGH: BerthCode[] = ['LB', 'MB', 'UB'];
const TWO_HIGH: BerthCode[] = ['LB', 'UB'];
const THREE_TIER: Layout = { tiers: [THREE_HIGH, THREE_HIGH, ['SL', 'SU']], wholeBays: 10 };
const GARIB_RATH: Layout = { tiers: [THREE_HIGH, THREE_HIGH, ['SL', 'SM', 'SU']], wholeBays: 8 };
const TWO_TIER: Layout = { tiers: [TWO_HIGH, TWO_HIGH, ['SL', 'SU']], wholeBays: 7 };

/** By the coach's letter and not the ticket's class, as a passenger can be upgraded. */
const LAYOUT_BY_LETTER: Record<string, Layout> = {
  S: THREE_TIER,
  B: THREE_TIER,
  M: THREE_TIER,
  G: GARIB_RATH,
  A: TWO_TIER,
};

export interface Allotment {
  /** The passenger's number on the ticket. */
  index: number;
  coach: string | null;
  berth: string | null;
  berthType: string | null;
}

export interface BayBerth {
  number: number;
  code: BerthCode;
  /** The party's passengers on it. Two share one in RAC. */
  passengers: number[];
}

export interface Bay {
  coach: string;
  firstBerth: number;
  lastBerth: number;
  tiers: Tiers<BayBerth>;
}

function baysInCoach(coach: string, party: readonly Allotment[]): Bay[] {
  // An extra coach has an E after its letter, as in BE1.
  const layout = LAYOUT_BY_LETTER[/^([A-Z])E?\d+$/.exec(coach)?.[1] ?? ''];
  if (!layout) return [];
  const codes = layout.tiers.flat();
  const coded = party.filter(({ berthType }) => berthType);
  const agrees = ({ berth, berthType }: Allotment) =>
    codes[(Number(berth) - 1) % codes.length] === berthType;
  if (coded.length === 0 || !coded.every(agrees)) return [];

  const bays = new Set(party.map(({ berth }) => Math.floor((Number(berth) - 1) / codes.length)));
  return [...bays]
    .filter((bay) => bay >= 0 && bay < layout.wholeBays)
    .sort((a, b) => a - b)
    .map((bay) => {
      let lastBerth = bay * codes.length;
      const nextBerth = (code: BerthCode): BayBerth => {
        const number = ++lastBerth;
        const onIt = party.filter(({ berth }) => Number(berth) === number);
        return { number, code, passengers: onIt.map(({ index }) => index) };
      };
      const tiers = layout.tiers.map((tier) => tier.map(nextBerth)) as Tiers<BayBerth>;
      return { coach, firstBerth: bay * codes.length + 1, lastBerth, tiers };
    });
}

/** The bays that a party sleeps in. None for a coach whose berth codes belie the usual layout. */
export function partyBays(party: readonly Allotment[]): Bay[] {
  const berthed = party.filter(({ berth }) => berth);
  return [...new Set(berthed.flatMap(({ coach }) => coach ?? []))].flatMap((coach) =>
    baysInCoach(
      coach,
      berthed.filter((allotment) => allotment.coach === coach),
    ),
  );
}
