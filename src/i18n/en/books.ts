import type { Messages } from '../es';

export const books: Messages['books'] = {};
