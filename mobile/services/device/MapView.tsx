import { centreOf, type Bounds, type Point } from '@shelfround/domain';
import Constants from 'expo-constants';
import { useImperativeHandle, useRef, type ComponentType, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMap, {
  Marker as NativeMarker,
  Polygon,
  Polyline,
  type LatLng,
  type Region,
} from 'react-native-maps';

export type MapCamera = { show(bounds: Bounds): void; centreOn(point: Point): void };

export type MapViewProps = {
  ref?: Ref<MapCamera>;
  initialBounds: Bounds;
  /** Gives what is in view, each time the map comes to rest. */
  onSettle?(bounds: Bounds): void;
  /** A tap that hit no marker. */
  onPress?(point: Point): void;
  children: ReactNode;
};

/** Its children are drawn centred on the point. */
export type MapMarkerProps = Point & {
  label: string;
  zIndex?: number;
  onPress?(): void;
  children: ReactNode;
};

export type MapAreaProps = { outline: Point[]; holes: Point[][]; color: string; fill: string };
export type MapLineProps = { points: Point[]; color: string };

/** A map, and each kind of thing that can be its child. */
export type MapComponent = ComponentType<MapViewProps> & {
  Marker: ComponentType<MapMarkerProps>;
  Area: ComponentType<MapAreaProps>;
  Line: ComponentType<MapLineProps>;
};

const CENTRED = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

function toRegion(bounds: Bounds): Region {
  return {
    ...toLatLng(centreOf(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  // Across the date line the width can come as a negative number.
  const width = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    south: latitude - latitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    west: longitude - width / 2,
    east: longitude + width / 2,
  };
}

function Tiles({ ref, initialBounds, onSettle, onPress, children }: MapViewProps): ReactNode {
  const map = useRef<NativeMap>(null);
  useImperativeHandle(
    ref,
    () => ({
      show: (bounds) => map.current?.animateToRegion(toRegion(bounds)),
      centreOn: (point) => map.current?.animateCamera({ center: toLatLng(point) }),
    }),
    [],
  );
  return (
    <NativeMap
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(initialBounds)}
      onRegionChangeComplete={(region) => onSettle?.(toBounds(region))}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press')
          onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
    >
      {children}
    </NativeMap>
  );
}

function Marker({ lat, lng, label, ...rest }: MapMarkerProps): ReactNode {
  return (
    <NativeMarker
      {...rest}
      coordinate={toLatLng({ lat, lng })}
      accessibilityLabel={label}
      anchor={CENTRED}
      stopPropagation
    />
  );
}

function Area({ outline, holes, color, fill }: MapAreaProps): ReactNode {
  return (
    <Polygon
      coordinates={outline.map(toLatLng)}
      holes={holes.map((hole) => hole.map(toLatLng))}
      strokeColor={color}
      strokeWidth={1}
      fillColor={fill}
    />
  );
}

function Line({ points, color }: MapLineProps): ReactNode {
  return <Polyline coordinates={points.map(toLatLng)} strokeColor={color} strokeWidth={3} />;
}

/** Null on an Android build with no Maps key, where mounting a map would crash the app. */
export const MapView: MapComponent | null =
  Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasMapsKey
    ? null
    : Object.assign(Tiles, { Marker, Area, Line });
