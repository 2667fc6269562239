import type { Messages } from '../es';

export const onboarding: Messages['onboarding'] = {};
