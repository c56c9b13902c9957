/** Toggles a date, a shortcut chip or a row by the start of its accessible name. */
export function toggleCheckbox(page, name) {
  return page.getByRole('checkbox', { name: new RegExp(`^${name}`) }).click();
}
