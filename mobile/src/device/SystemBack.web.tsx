/** A browser's back button follows its own history. */
export function SystemBack(): null {
  return null;
}
