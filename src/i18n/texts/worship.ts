export const worship = { errors: {} };
