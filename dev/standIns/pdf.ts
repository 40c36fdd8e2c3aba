import type { PdfMaker } from '@/services/device/pdf';

const [WIDTH, MARGIN, SHARPNESS] = [560, 36, 2];

/** The browser's own drawing of the page, as a JPEG in hexadecimal. */
async function draw(html: string): Promise<{ hex: string; height: number }> {
  const frame = document.body.appendChild(document.createElement('iframe'));
  frame.style.cssText = `position: fixed; visibility: hidden; border: 0; width: ${WIDTH - 2 * MARGIN}px`;
  await new Promise((resolve) => Object.assign(frame, { onload: resolve, srcdoc: html }));
  const page = (frame.contentDocument as Document).documentElement;
  const height = page.scrollHeight + 2 * MARGIN;
  const picture = new Image();
  picture.src = `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${height}" style="background: white">
      <foreignObject x="${MARGIN}" y="${MARGIN}" width="${WIDTH - 2 * MARGIN}" height="${height}">${new XMLSerializer().serializeToString(page)}</foreignObject>
    </svg>`,
  )}`;
  frame.remove();
  await picture.decode();

  const canvas = Object.assign(document.createElement('canvas'), {
    width: WIDTH * SHARPNESS,
    height: height * SHARPNESS,
  });
  canvas.getContext('2d')?.drawImage(picture, 0, 0, canvas.width, canvas.height);
  const bytes = new Uint8Array(await (await fetch(canvas.toDataURL('image/jpeg'))).arrayBuffer());
  return { height, hex: Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('') };
}

/** A browser cannot print to a file, so this PDF is one picture of the page. */
export const makePdf: PdfMaker = async (html) => {
  const { hex, height } = await draw(html);
  const stream = (keys: string, data: string): string =>
    `<<${keys}/Length ${data.length}>>\nstream\n${data}\nendstream`;
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    `<</Type/Page/Parent 2 0 R/MediaBox[0 0 ${WIDTH} ${height}]/Contents 4 0 R/Resources<</XObject<</P 5 0 R>>>>>>`,
    stream('', `${WIDTH} 0 0 ${height} 0 0 cm /P Do`),
    stream(
      `/Subtype/Image/Width ${WIDTH * SHARPNESS}/Height ${height * SHARPNESS}/ColorSpace/DeviceRGB/BitsPerComponent 8/Filter[/ASCIIHexDecode/DCTDecode]`,
      `${hex}>`,
    ),
  ];
  let [file, index] = ['%PDF-1.4\n', `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`];
  for (const [at, object] of objects.entries()) {
    index += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${at + 1} 0 obj\n${object}\nendobj\n`;
  }
  file += `${index}trailer\n<</Size ${objects.length + 1}/Root 1 0 R>>\nstartxref\n${file.length}\n%%EOF`;
  return URL.createObjectURL(new Blob([file], { type: 'application/pdf' }));
};
