export const pnr = {};
