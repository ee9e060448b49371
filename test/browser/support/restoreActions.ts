/** On the Restore screen, answers the file chooser with `content`. */
export async function chooseExport(page, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose/ }).click();
  const file = { name: 'pretap-export.json', mimeType: 'application/json', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
