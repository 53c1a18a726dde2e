// Written by `npm run metro` from scripts/metro/cities.
export const mapImages = {
  delhi: {
    light: {
      overview: require('./delhi-light-overview.webp'),
      detail: require('./delhi-light-detail.webp'),
    },
    dark: {
      overview: require('./delhi-dark-overview.webp'),
      detail: require('./delhi-dark-detail.webp'),
    },
  },
  mumbai: {
    light: {
      overview: require('./mumbai-light-overview.webp'),
      detail: require('./mumbai-light-detail.webp'),
    },
    dark: {
      overview: require('./mumbai-dark-overview.webp'),
      detail: require('./mumbai-dark-detail.webp'),
    },
  },
  bengaluru: {
    light: {
      overview: require('./bengaluru-light-overview.webp'),
      detail: require('./bengaluru-light-detail.webp'),
    },
    dark: {
      overview: require('./bengaluru-dark-overview.webp'),
      detail: require('./bengaluru-dark-detail.webp'),
    },
  },
  hyderabad: {
    light: {
      overview: require('./hyderabad-light-overview.webp'),
      detail: require('./hyderabad-light-detail.webp'),
    },
    dark: {
      overview: require('./hyderabad-dark-overview.webp'),
      detail: require('./hyderabad-dark-detail.webp'),
    },
  },
  kolkata: {
    light: {
      overview: require('./kolkata-light-overview.webp'),
      detail: require('./kolkata-light-detail.webp'),
    },
    dark: {
      overview: require('./kolkata-dark-overview.webp'),
      detail: require('./kolkata-dark-detail.webp'),
    },
  },
  chennai: {
    light: {
      overview: require('./chennai-light-overview.webp'),
      detail: require('./chennai-light-detail.webp'),
    },
    dark: {
      overview: require('./chennai-dark-overview.webp'),
      detail: require('./chennai-dark-detail.webp'),
    },
  },
};
