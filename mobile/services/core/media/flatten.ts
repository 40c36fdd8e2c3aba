import { ImageFormat, PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';
import { Refusal } from '@shelfround/domain';
import { t } from '@/locales';
import { pathOf, penWidth, type Stroke } from '@/utils/drawing';
import type { FileContent } from './heldFiles';

const JPEG_QUALITY = 85;

/** Draws the strokes into the photo at its own size, not the screen's. */
export function flatten(photo: Uint8Array, strokes: readonly Stroke[]): FileContent {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(photo));
  const surface = image && Skia.Surface.Make(image.width(), image.height());
  if (!surface) throw new Refusal('unreadable_photo', t('media.unreadable'));

  const size = { width: image.width(), height: image.height() };
  const canvas = surface.getCanvas();
  const pen = Skia.Paint();
  pen.setStyle(PaintStyle.Stroke);
  pen.setStrokeCap(StrokeCap.Round);
  pen.setStrokeJoin(StrokeJoin.Round);
  pen.setStrokeWidth(penWidth(size));
  canvas.drawImage(image, 0, 0);
  for (const stroke of strokes) {
    const path = Skia.Path.MakeFromSVGString(pathOf(stroke, size));
    pen.setColor(Skia.Color(stroke.color));
    if (path) canvas.drawPath(path, pen);
  }
  const result = surface.makeImageSnapshot();
  const bytes = result.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  [result, image, surface].forEach((native) => native.dispose());
  return { bytes, mime: 'image/jpeg' };
}
