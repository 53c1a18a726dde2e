export interface Size {
  width: number;
  height: number;
}

export interface Position {
  x: number;
  y: number;
}

/** A sheet at its full size, and the frame through which it is seen. */
export interface Stage {
  sheet: Size;
  frame: Size;
}

/** The sheet's scale, and how far its centre is from the frame's. */
export interface Viewport extends Position {
  scale: number;
}

export const FULL_SCALE = 1;

function within(value: number, least: number, most: number) {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

export function fitScale({ sheet, frame }: Stage) {
  'worklet';
  return Math.min(FULL_SCALE, frame.width / sheet.width, frame.height / sheet.height);
}

/** How far the sheet can slide each way before its edge comes inside the frame. */
export function slack(scale: number, { sheet, frame }: Stage): Position {
  'worklet';
  return {
    x: Math.max(0, sheet.width * scale - frame.width) / 2,
    y: Math.max(0, sheet.height * scale - frame.height) / 2,
  };
}

export function confine(viewport: Viewport, stage: Stage): Viewport {
  'worklet';
  const scale = within(viewport.scale, fitScale(stage), FULL_SCALE);
  const room = slack(scale, stage);
  return { scale, x: within(viewport.x, -room.x, room.x), y: within(viewport.y, -room.y, room.y) };
}

/** Zooms so that what lies under `focus`, a point in the frame, stays there. */
export function zoomAbout(from: Viewport, factor: number, focus: Position, stage: Stage) {
  'worklet';
  const scale = within(from.scale * factor, fitScale(stage), FULL_SCALE);
  const growth = scale / from.scale;
  const x = from.x * growth + (focus.x - stage.frame.width / 2) * (1 - growth);
  const y = from.y * growth + (focus.y - stage.frame.height / 2) * (1 - growth);
  return confine({ scale, x, y }, stage);
}

/** Wider at the sides, where the stations' names are. */
const FRAME_MARGIN: Size = { width: 56, height: 28 };

/** The closest view that holds these points of the sheet. With none, the whole sheet. */
export function framing(points: readonly Position[], stage: Stage): Viewport {
  if (points.length === 0) return confine({ scale: 0, x: 0, y: 0 }, stage);
  const along = (axis: 'x' | 'y', side: keyof Size) => {
    const values = points.map((point) => point[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return {
      scale: Math.max(1, stage.frame[side] - 2 * FRAME_MARGIN[side]) / (most - least),
      offset: (stage.sheet[side] - least - most) / 2,
    };
  };
  const [across, down] = [along('x', 'width'), along('y', 'height')];
  const scale = within(Math.min(across.scale, down.scale), fitScale(stage), FULL_SCALE);
  return confine({ scale, x: across.offset * scale, y: down.offset * scale }, stage);
}
