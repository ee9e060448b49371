export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export async function chooseAddAction(page, actionName) {
  await page.getByRole('tab', { name: 'Lists' }).click();
  await pressButton(page, 'Add a list');
  await pressButton(page, actionName);
}

/** Answers the file chooser that `openChooser` opens. */
export async function chooseFile(page, openChooser, name, content) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openChooser()]);
  await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}
