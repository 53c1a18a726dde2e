/** The only address outside Seeti that the app links to. */
export const OSM_LICENCE_URL = 'https://www.openstreetmap.org/copyright';

/** The railway's one helpline. */
export const HELPLINE_URL = 'tel:139';
