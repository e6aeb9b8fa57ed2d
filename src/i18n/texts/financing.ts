export const financing = { errors: {} };
