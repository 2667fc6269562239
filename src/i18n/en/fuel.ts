import type { Messages } from '../es';

export const fuel: Messages['fuel'] = {};
