/*
 * On the web, a navigator hides a covered screen with an inline `display: none`, so FlashList measures
 * its rows at 0 px. Android keeps their layout.
 */
#root div[style*="display: none"] {
  /* biome-ignore lint/complexity/noImportantStyles: overrides an inline style */
  display: flex !important;
  content-visibility: hidden;
}

/*
 * On Android, a tap selects no text. In Chromium it sets a caret, and covering the screen then makes
 * Chromium search every hidden element for a new position.
 */
#root {
  user-select: none;
}
