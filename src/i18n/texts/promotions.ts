export const promotions = { errors: {} };
