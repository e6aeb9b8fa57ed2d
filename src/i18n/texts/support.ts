export const support = { errors: {} };
