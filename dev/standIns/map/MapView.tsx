import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type MouseEvent,
  type PointerEvent,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapComponent, MapMarkerProps, MapViewProps } from '@/services/device/MapView';
import { Backdrop } from './Backdrop';
import { CameraContext, useCamera } from './cameraContext';
import {
  boundsOf,
  centred,
  fitted,
  toPixel,
  toPoint,
  zoomed,
  type Pixel,
  type Size,
} from './projection';
import { Area, Line } from './shapes';

const SETTLE_MS = 80;
const TAP_SLOP = 4;

function pixelOf({ clientX, clientY, currentTarget }: MouseEvent): Pixel {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

function Surface({
  ref,
  initialBounds,
  onSettle,
  onPress,
  children,
  size,
}: MapViewProps & { size: Size }): ReactNode {
  const [camera, setCamera] = useState(() => fitted(initialBounds, size));
  const drag = useRef({ from: { x: 0, y: 0 }, camera, hasMoved: false });
  useImperativeHandle(
    ref,
    () => ({
      show: (bounds) => setCamera(fitted(bounds, size)),
      centreOn: (point) => setCamera((current) => centred(current, point, size)),
    }),
    [size],
  );

  const settle = useEffectEvent(() => onSettle?.(boundsOf(camera, size)));
  useEffect(() => {
    const timer = setTimeout(() => settle(), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [camera, size]);

  function pan(event: PointerEvent): void {
    if (event.buttons !== 1) return;
    const { from, camera: start, hasMoved } = drag.current;
    const { x, y } = pixelOf(event);
    if (!hasMoved && Math.hypot(x - from.x, y - from.y) < TAP_SLOP) return;
    drag.current.hasMoved = true;
    // Once captured, a drag that began on a marker does not end as a tap on it.
    event.currentTarget.setPointerCapture(event.pointerId);
    setCamera({ ...start, left: start.left + from.x - x, top: start.top + from.y - y });
  }

  function zoom(factor: number, about: Pixel): void {
    setCamera((current) => zoomed(current, factor, about));
  }

  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'clip',
        cursor: 'grab',
        touchAction: 'none',
        userSelect: 'none',
      }}
      onPointerDown={(event) => (drag.current = { from: pixelOf(event), camera, hasMoved: false })}
      onPointerMove={pan}
      onClick={(event) => drag.current.hasMoved || onPress?.(toPoint(camera, pixelOf(event)))}
      onDoubleClick={(event) => zoom(2, pixelOf(event))}
      onWheel={(event) => zoom(2 ** (-event.deltaY / 200), pixelOf(event))}
    >
      <Backdrop camera={camera} />
      <CameraContext value={camera}>{children}</CameraContext>
    </div>
  );
}

function Measured(props: MapViewProps): ReactNode {
  const [size, setSize] = useState<Size>();
  return (
    // A screen behind another one measures as nothing.
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      {size && <Surface {...props} size={size} />}
    </View>
  );
}

function Marker({ lat, lng, label, zIndex, onPress, children }: MapMarkerProps): ReactNode {
  const { x, y } = toPixel(useCamera(), { lat, lng });
  return (
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      data-testid="marker"
      style={{
        position: 'absolute',
        left: x,
        top: y,
        zIndex,
        width: 'max-content',
        translate: '-50% -50%',
        cursor: 'pointer',
      }}
      onClick={(event) => {
        if (onPress) event.stopPropagation();
        onPress?.();
      }}
    >
      {children}
    </div>
  );
}

/** Drag to pan; scroll or double-click to zoom. Opened with `?no-map`, the app is an Android build with no Maps key. */
export const MapView: MapComponent | null = new URLSearchParams(location.search).has('no-map')
  ? null
  : Object.assign(Measured, { Marker, Area, Line });
