import sharp from 'sharp';

/** A single-colour image. The caller chooses the format. */
export function createImage({ width = 400, height = 300, background = 'teal' } = {}) {
  return sharp({ create: { width, height, background, channels: 4 } });
}

export async function encodeBase64(image) {
  return (await image.toBuffer()).toString('base64');
}

/** Answers the file chooser that pressing `button` opens. */
export async function chooseFile(button, buffer) {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles({ name: 'image.png', mimeType: 'image/png', buffer });
}
