export function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Taps Import photo and picks a file with the content `buffer`. */
export async function importPhoto(page, buffer, name = 'photo.jpg') {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Import photo');
  await (await fileChooser).setFiles({ name, mimeType: `image/${name.split('.').at(-1)}`, buffer });
}

export async function openDrawingMenu(page, title) {
  await page
    .getByRole('button', { name: `${title},` })
    .first()
    .hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
}
