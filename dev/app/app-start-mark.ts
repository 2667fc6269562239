/** A performance mark, set after the stand-ins have loaded, from which the benchmark times the launch. */
export const APP_START_MARK = 'app-start';
