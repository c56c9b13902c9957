/** Background work that runs while an account with a profile is signed in. */
export function SessionEffects() {
  return null;
}
