export const giving = { errors: {} };
