/** The only address outside Seeti that the app links to. */
export const OSM_LICENCE_URL = 'https://www.openstreetmap.org/copyright';
