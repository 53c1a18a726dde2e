export interface MetroMap {
  cityId: string;
  title: string;
  /** The full-size image for the light theme, from the project's root. */
  assetPath: string;
  /** The month whose network the map shows, as `YYYY-MM`. */
  version: string;
}

/** A station, or a bend if it has no name, in pixels of the full-size image. */
export type CoursePoint = readonly [x: number, y: number, name?: string];

/** What one train runs. On a `loop` it goes out, round a one-way loop, and back. */
export interface MetroService {
  lineId: string;
  shape: 'line' | 'ring' | 'loop';
  course: readonly CoursePoint[];
}

/** A city's network, as `npm run metro` takes it from the drawing. Stations go by name. */
export interface MetroPlan {
  services: readonly MetroService[];
  walks: readonly (readonly [string, string])[];
  /** The codes of the railway stations within a walk, by metro station. */
  railway: Readonly<Record<string, string>>;
}
