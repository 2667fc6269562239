/** Joins the details that are present into one subtitle. */
export function joinDetails(details: (string | false | null)[]): string {
  // Overpass's middle dot has no advance width, so it touches the text after it.
  return details.filter(Boolean).join(' • ');
}
