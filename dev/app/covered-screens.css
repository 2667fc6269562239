/*
 * On the web, a navigator hides a covered screen with an inline `display: none`, so FlashList measures
 * its rows at 0 px. Android keeps their layout.
 */
#root div[style*="display: none"] {
  /* biome-ignore lint/complexity/noImportantStyles: overrides an inline style */
  display: flex !important;
  content-visibility: hidden;
}
