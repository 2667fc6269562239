/** Joins the details that are present into one subtitle. */
export function joinDetails(details: (string | false | null)[]): string {
  return details.filter(Boolean).join(' · ');
}
