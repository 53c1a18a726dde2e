import { useState } from 'react';
import type { Availability, SeatGrid } from '@/src/domain/records/seats';
import { findCell } from '@/src/domain/seats/grid';

/** The grid with the fares that taps have fetched in place of its estimates, until it changes. */
export function useCheckedFares(grid: SeatGrid | null) {
  const [kept, setKept] = useState({ grid, cells: [] as Availability[] });
  const checked = kept.grid === grid ? kept.cells : [];
  return {
    priced: grid && { ...grid, cells: grid.cells.map((cell) => findCell(checked, cell) ?? cell) },
    keepFare: (cell: Availability) => setKept({ grid, cells: [cell, ...checked] }),
  };
}
