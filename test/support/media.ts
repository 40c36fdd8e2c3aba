import { makePng } from '../../dev/scripts/png.ts';

export { makePng };

export function upload(user, attachmentId, bytes) {
  const form = new FormData();
  form.append('attachmentId', attachmentId);
  form.append('file', new Blob([bytes]), 'file');
  return user.send('POST', '/media', form);
}

/** The file, or the status if it is refused. */
export async function download(user, storageKey) {
  const response = await user.fetch(`/media/${storageKey}`);
  const bytes = Buffer.from(await response.arrayBuffer());
  return response.ok ? bytes : response.status;
}

/** Attaches a PNG to a record through the API, and gives the attachment's id. */
export async function attachPng(
  user,
  ownerType,
  ownerId,
  { id = crypto.randomUUID(), bytes = makePng() } = {},
) {
  await user.create('attachment', { id, ownerType, ownerId, mime: 'image/png' });
  const { status, body } = await upload(user, id, bytes);
  if (status !== 200) throw new Error(body.message);
  return id;
}

/** An 1800 × 1200 JPEG with EXIF orientation 6. Upright, it is white with a blue top left quarter. */
export async function sidewaysPortrait(page) {
  const url = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1800, height: 1200 });
    const pen = canvas.getContext('2d');
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, 1800, 1200);
    pen.fillStyle = 'blue';
    pen.fillRect(0, 600, 900, 600);
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = Buffer.from(url.split(',')[1], 'base64');
  const exif = 'ffe10022 457869660000 4d4d002a00000008 0001 011200030000000100060000 00000000';
  const segment = Buffer.from(exif.replaceAll(' ', ''), 'hex');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
  return { name: 'portrait.jpg', mimeType: 'image/jpeg', buffer };
}

/** A picture's size, and the nearest plain colour at each spot, given from 0 to 1. */
export function lookAt(page, bytes, spots = []) {
  return page.evaluate(
    async ([base64, spots]) => {
      const picture = await createImageBitmap(await (await fetch(`data:;base64,${base64}`)).blob());
      const { width, height } = picture;
      const pen = new OffscreenCanvas(width, height).getContext('2d');
      pen.drawImage(picture, 0, 0);
      const names = ['black', 'blue', 'green', 'cyan', 'red', 'magenta', 'yellow', 'white'];
      const colours = spots.map(([x, y]) => {
        const [r, g, b] = pen.getImageData(x * width, y * height, 1, 1).data;
        return names[(r >> 7) * 4 + (g >> 7) * 2 + (b >> 7)];
      });
      return { width, height, colours };
    },
    [bytes.toString('base64'), spots],
  );
}

/** Drags a finger over the drawing area, between spots given from 0 to 1. */
export async function trace({ page }, from, to) {
  const area = page.getByRole('img', { name: 'Drawing area' });
  await area.hover();
  const { x, y, width, height } = await area.boundingBox();
  await page.mouse.move(x + from[0] * width, y + from[1] * height);
  await page.mouse.down();
  await page.mouse.move(x + to[0] * width, y + to[1] * height, { steps: 4 });
  await page.mouse.up();
}
