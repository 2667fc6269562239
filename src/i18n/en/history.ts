import type { Messages } from '../es';

export const history: Messages['history'] = {};
