import type { Size, Spot } from '@shelfround/domain';
import { useRef, useState, type ReactNode } from 'react';
import { Image, Keyboard, StyleSheet, View, type GestureResponderEvent } from 'react-native';

type Props = {
  /** Without a picture it is a blank sheet. */
  uri?: string;
  size: Size;
  label: string;
  onTraced(spots: Spot[]): void;
  /** Drawn over the picture. It is given the trace that is under way. */
  children(spots: Spot[]): ReactNode;
};

const within = (value: number): number => Math.min(1, Math.max(0, value));

/** A picture that a finger can be dragged over. */
export function TraceSurface({ uri, size, label, onTraced, children }: Props): ReactNode {
  const trace = useRef({ left: 0, top: 0, spots: [] as Spot[] });
  const [shown, setShown] = useState<Spot[]>([]);

  // Page coordinates, since Android gives the others for whichever view the finger has slid onto.
  function follow({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const { left, top, spots } = trace.current;
    spots.push({ x: within((pageX - left) / size.width), y: within((pageY - top) / size.height) });
    setShown([...spots]);
  }

  function start(event: GestureResponderEvent): void {
    // A keyboard left open would cover part of the surface.
    Keyboard.dismiss();
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    trace.current = { left: pageX - locationX, top: pageY - locationY, spots: [] };
    follow(event);
  }

  function end(): void {
    onTraced(trace.current.spots);
    setShown([]);
  }

  return (
    <View
      role="img"
      aria-label={label}
      style={size}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={start}
      onResponderMove={follow}
      onResponderRelease={end}
      onResponderTerminate={end}
    >
      <View style={styles.layers}>
        {uri ? <Image source={{ uri }} style={size} /> : null}
        {children(shown)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ layers: { flex: 1, pointerEvents: 'none' } });
