/** Returns the first letters of the first two words, in upper case. */
export function getInitials(name: string): string {
  return (name.match(/[^\s&+\-–"'(]\S*/g) ?? [])
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** For a date as a heading: Spanish and French write its names in lower case. */
export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
