import { account } from './account';
import { books } from './books';
import { bubble } from './bubble';
import { common } from './common';
import { fuel } from './fuel';
import { history } from './history';
import { input } from './input';
import { onboarding } from './onboarding';
import { session } from './session';
import { settings } from './settings';
import { startup } from './startup';
import { today } from './today';

export const spanish = {
  account,
  books,
  bubble,
  common,
  fuel,
  history,
  input,
  onboarding,
  session,
  settings,
  startup,
  today,
};

/** The Spanish catalogue defines the shape that every language must have. */
export type Messages = typeof spanish;
