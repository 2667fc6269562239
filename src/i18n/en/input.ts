import type { Messages } from '../es';

export const input: Messages['input'] = {};
