import { listContentStyle } from './screen-layout';
import { sizes } from './tokens';

/** For a FlashList that fills a screen and scrolls a header with its rows. */
export const screenListProps = {
  contentContainerStyle: listContentStyle,
  // Every row beyond the screen delays the screen's opening, and is redrawn with it.
  drawDistance: 2 * sizes.target,
  // Anchoring on a row would push the header out of view whenever it grows.
  maintainVisibleContentPosition: { disabled: true },
};
