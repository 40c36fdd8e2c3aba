import { Refusal, type Size } from '@shelfround/domain';
import {
  ImageFormat,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
} from '@shopify/react-native-skia';
import { t } from '@/locales';
import { SIGNATURE } from '@/styles/inks';
import { pathOf, penWidth, type Stroke } from '@/utils/drawing';
import type { FileContent } from './heldFiles';

const JPEG_QUALITY = 85;

function drawOver(
  size: Size,
  paintGround: (canvas: SkCanvas) => void,
  strokes: readonly Stroke[],
): FileContent {
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Refusal('unreadable_photo', t('media.unreadable'));

  const canvas = surface.getCanvas();
  const pen = Skia.Paint();
  pen.setStyle(PaintStyle.Stroke);
  pen.setStrokeCap(StrokeCap.Round);
  pen.setStrokeJoin(StrokeJoin.Round);
  pen.setStrokeWidth(penWidth(size));
  paintGround(canvas);
  for (const stroke of strokes) {
    const path = Skia.Path.MakeFromSVGString(pathOf(stroke, size));
    pen.setColor(Skia.Color(stroke.color));
    if (path) canvas.drawPath(path, pen);
  }
  const result = surface.makeImageSnapshot();
  const bytes = result.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  [result, surface].forEach((native) => native.dispose());
  return { bytes, mime: 'image/jpeg' };
}

/** Draws the strokes into the photo at its own size, not the screen's. */
export function flatten(photo: Uint8Array, strokes: readonly Stroke[]): FileContent {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(photo));
  if (!image) throw new Refusal('unreadable_photo', t('media.unreadable'));
  const file = drawOver(
    { width: image.width(), height: image.height() },
    (canvas) => canvas.drawImage(image, 0, 0),
    strokes,
  );
  image.dispose();
  return file;
}

export function drawSignature(strokes: readonly Stroke[]): FileContent {
  return drawOver(SIGNATURE, (canvas) => canvas.clear(Skia.Color(SIGNATURE.paper)), strokes);
}
