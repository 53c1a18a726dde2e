import type { MetroMap } from '@/src/domain/records/metro';

/** A place on the grid. One unit is the height of a station name; y grows southwards. */
export type Point = readonly [x: number, y: number];

/** The top left corner of every sheet. */
export const SHEET_CORNER: Point = [-2, 1];

export interface LineLayout {
  /** Names the line's translation, `metro_line_<id>`. */
  id: string;
  name: string;
  colour: string;
  /** Where the line's name is printed, as `x,y x,y`. */
  tags: string;
  /** The main route, then branches and detached sections. docs/metro.md gives the notation. */
  routes: string[];
  /** The end of the main route that a branch's trains run on to. Without it, passengers change. */
  branchesRunTo?: string;
}

export interface CityLayout extends Omit<MetroMap, 'assetPath'> {
  /** Who is credited for the network's facts besides OpenStreetMap. */
  alsoCredit?: string;
  size: Point;
  /** The top left corner of the title and key. */
  keyAt: Point;
  lines: LineLayout[];
  /** Separate stations that passengers walk between. */
  walks?: [string, string][];
  /** The code of the railway station within a walk of a metro station. */
  railway?: Record<string, string>;
  /** Courses, as `x,y x,y`. */
  rivers?: string[];
  /** Outlines of seas and lakes, as `x,y x,y`. */
  waters?: string[];
  /** Names of districts and waters. */
  captions?: Record<string, Point>;
}

/** The largest texture that the GPUs of cheap phones take. */
const MAX_SIDE_PX = 4096;
const MAX_PX_PER_UNIT = 32;

export const detailPxPerUnit = ({ size }: CityLayout) =>
  Math.min(MAX_PX_PER_UNIT, Math.floor(MAX_SIDE_PX / Math.max(...size)));
