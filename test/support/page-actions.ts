// Screens under the top one stay in the DOM, so text is matched among visible elements only.

export function getText(page, text) {
  return page
    .getByText(text)
    .filter({ visible: true })
    .and(page.locator(':not([aria-hidden="true"] *)'));
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getInput(page, label) {
  return page
    .getByLabel(label, { exact: true })
    .and(page.locator('input:visible, textarea:visible'));
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

/** Presses a card or row by any part of its text. */
export function pressRow(page, text) {
  return page.getByRole('button', { name: text }).first().click();
}

/** Selects a tab of the tab bar or of a segmented control. Its name may be followed by a badge. */
export function selectTab(page, name) {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

export function selectOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Opens a picker field, whose accessible name is its label and its value. */
export function openPicker(page, label) {
  return page.getByRole('button', { name: new RegExp(`^${label}: `) }).click();
}

/** Sets a date or time through the browser's stand-in picker. */
export async function pickDateTime(page, label, value) {
  await openPicker(page, label);
  await getInput(page, label).fill(value);
  await getInput(page, label).press('Enter');
}

/** Returns a calendar cell in February, in either language. */
export function getFebruaryCell(page, dayOfMonth) {
  return page.getByRole('button', {
    name: new RegExp(`^(\\w+ ${dayOfMonth} February|2月${dayOfMonth}日 )`),
  });
}
