import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useWording } from '@/hooks/useWording';
import { RailError } from '@/src/api/client';
import { cellFareQuery } from '@/src/api/seatQueries';
import type { Availability, SeatGrid } from '@/src/domain/records/seats';
import { bestSeats } from '@/src/domain/seats/bestSeats';
import { withCells } from '@/src/domain/seats/grid';
import { showToast } from '@/src/stores/toast';

/** The grid with the fares that taps have fetched in place of its estimates, until it changes. */
export function useCheckedFares(grid: SeatGrid | null) {
  const { t } = useWording();
  const [kept, setKept] = useState({ grid, cells: [] as Availability[] });
  const keepFare = (cell: Availability) =>
    setKept((before) => ({ grid, cells: before.grid === grid ? [cell, ...before.cells] : [cell] }));

  /** One call at a time, as each fare can settle the rest. */
  async function settleCheapest(shown: SeatGrid) {
    const [cell] = bestSeats(shown).unsettled;
    if (!cell) return;
    const fare = await cellFareQuery(cell, shown.train).fetch();
    if (fare.stale) throw new RailError('unavailable');
    const checked = { ...cell, fareInr: fare.totalInr, isFareApproximate: false };
    keepFare(checked);
    await settleCheapest(withCells(shown, [checked]));
  }
  const comparison = useMutation({
    mutationFn: settleCheapest,
    networkMode: 'always',
    onError: () => void showToast({ message: t('seats_fares_missing') }),
  });

  return {
    priced: grid && withCells(grid, kept.grid === grid ? kept.cells : []),
    keepFare,
    compareFares: comparison.mutate,
    isComparing: comparison.isPending,
  };
}
