import type { Messages } from '../es';

export const account: Messages['account'] = {};
