/** An open sheet or dialog is rendered last, above any control with the same name. */
export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function selectOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).last().click();
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Screens below the current one stay in the page, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}
