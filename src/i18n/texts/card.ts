export const card = { errors: {} };
