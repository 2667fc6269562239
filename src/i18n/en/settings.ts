import type { Messages } from '../es';

export const settings: Messages['settings'] = {};
