import type { Messages } from '../es';

export const common: Messages['common'] = {};
