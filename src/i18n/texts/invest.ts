export const invest = { errors: {} };
