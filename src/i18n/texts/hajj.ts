export const hajj = { errors: {} };
