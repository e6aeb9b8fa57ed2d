export const transfer = { errors: {} };
