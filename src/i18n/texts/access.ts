export const access = { errors: {} };
