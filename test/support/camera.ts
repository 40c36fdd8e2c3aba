import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const [WIDTH, HEIGHT] = [640, 480];
const [BLACK, WHITE] = [16, 235];

const ODD_DIGITS = [13, 25, 19, 61, 35, 49, 47, 59, 55, 11];
/** For each first digit, which of the next six use the even set. */
const PARITIES = [0, 11, 13, 14, 19, 25, 28, 21, 22, 26];

const bits = (value, length) => value.toString(2).padStart(length, '0');

/** The 95 modules of an EAN-13, with 1 for a bar. */
function modulesOf(code) {
  const [first, ...digits] = [...code.padStart(13, '0')].map(Number);
  const odd = (digit) => bits(ODD_DIGITS[digit], 7);
  const right = (digit) => bits(ODD_DIGITS[digit] ^ 127, 7);
  const even = (digit) => [...right(digit)].reverse().join('');
  const parity = bits(PARITIES[first], 6);
  const left = digits.slice(0, 6).map((digit, at) => (parity[at] === '1' ? even : odd)(digit));
  return `101${left.join('')}01010${digits.slice(6).map(right).join('')}101`;
}

/** A scene gives the brightness at each point of a 640 × 480 picture. This one is an EAN-13 or UPC-A. */
export function barcodeScene(code) {
  const modules = modulesOf(code);
  return (x, y) =>
    y > 120 && y < 360 && modules[Math.floor((x - 130) / 4)] === '1' ? BLACK : WHITE;
}

const FOLDER = join(tmpdir(), 'shelfround-camera');
const VIDEO = join(FOLDER, `${process.pid}.y4m`);

/** Sets what the camera sees from the next time that it is opened. */
export function pointCameraAt(scene) {
  const frame = Buffer.alloc(WIDTH * HEIGHT * 1.5, 128);
  for (let at = 0; at < WIDTH * HEIGHT; at++) frame[at] = scene(at % WIDTH, Math.floor(at / WIDTH));
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(VIDEO, Buffer.concat([Buffer.from(header), frame]));
}

/**
 * For `test.use` at the top of a journey file. Then call `pointCameraAt(barcodeScene(code))`, and
 * open the phone with `CAMERA_ALLOWED`. Without that, the camera permission is denied.
 */
export const FAKE_CAMERA = {
  launchOptions: [
    async ({ launchOptions }, provide) => {
      pointCameraAt(() => WHITE);
      const args = [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${VIDEO}`,
      ];
      await provide({ ...launchOptions, args });
      rmSync(VIDEO);
    },
    { scope: 'worker' },
  ],
};

export const CAMERA_ALLOWED = { permissions: ['geolocation', 'camera'] };

/** In a browser the camera says that it is ready before it has a frame to give. */
export async function untilCameraShows({ page }) {
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
}
