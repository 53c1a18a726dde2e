export const trains = {};
