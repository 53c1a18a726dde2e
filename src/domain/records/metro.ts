export interface MetroMap {
  cityId: string;
  title: string;
  /** The full-size image for the light theme, from the project's root. */
  assetPath: string;
  /** The month whose network the map shows, as `YYYY-MM`. */
  version: string;
}
