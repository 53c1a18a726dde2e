/** Which third of the train holds the coach at `place`, counted from 1 behind the engine. */
export function trainPart(place: number, coachCount: number) {
  const share = (place - 0.5) / coachCount;
  if (share < 1 / 3) return 'front';
  return share > 2 / 3 ? 'rear' : 'middle';
}
