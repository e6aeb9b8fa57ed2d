export const bills = { errors: {} };
