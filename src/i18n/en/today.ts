import type { Messages } from '../es';

export const today: Messages['today'] = {};
