export type Location = object;
