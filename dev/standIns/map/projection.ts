import { RADIANS_PER_DEGREE, type Bounds, type Point } from '@shelfround/domain';

export type Size = { width: number; height: number };
export type Pixel = { x: number; y: number };
/** A Mercator world `scale` pixels wide, of which the view starts at `left`, `top`. */
export type Camera = { left: number; top: number; scale: number };

const [LEAST_SCALE, GREATEST_SCALE] = [2 ** 8, 2 ** 28];

export function toPixel({ left, top, scale }: Camera, { lat, lng }: Point): Pixel {
  const y = 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
  return { x: (lng / 360 + 0.5) * scale - left, y: y * scale - top };
}

export function toPoint({ left, top, scale }: Camera, { x, y }: Pixel): Point {
  return {
    lat: Math.atan(Math.sinh((0.5 - (y + top) / scale) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: ((x + left) / scale - 0.5) * 360,
  };
}

export function boundsOf(camera: Camera, { width, height }: Size): Bounds {
  const { lat: north, lng: west } = toPoint(camera, { x: 0, y: 0 });
  const { lat: south, lng: east } = toPoint(camera, { x: width, y: height });
  return { south, west, north, east };
}

export function fitted({ south, west, north, east }: Bounds, { width, height }: Size): Camera {
  const unit = { left: 0, top: 0, scale: 1 };
  const from = toPixel(unit, { lat: north, lng: west });
  const to = toPixel(unit, { lat: south, lng: east });
  const scale = Math.min(width / (to.x - from.x), height / (to.y - from.y));
  return {
    scale,
    left: ((from.x + to.x) * scale - width) / 2,
    top: ((from.y + to.y) * scale - height) / 2,
  };
}

export function centred(camera: Camera, point: Point, { width, height }: Size): Camera {
  const { x, y } = toPixel(camera, point);
  return { ...camera, left: camera.left + x - width / 2, top: camera.top + y - height / 2 };
}

/** What is under the pixel stays under it. */
export function zoomed(camera: Camera, factor: number, { x, y }: Pixel): Camera {
  const scale = Math.min(Math.max(camera.scale * factor, LEAST_SCALE), GREATEST_SCALE);
  const growth = scale / camera.scale;
  return { scale, left: (camera.left + x) * growth - x, top: (camera.top + y) * growth - y };
}
