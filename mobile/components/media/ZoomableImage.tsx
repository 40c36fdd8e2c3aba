import { fitWithin, type Size } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { ResumableZoom, useImageResolution } from 'react-native-zoom-toolkit';

const MAX_SCALE = 8;

type FittedProps = { uri: string; children(size: Size): ReactNode };

/** Fills its parent, and tells the largest size at which a picture fits there. */
export function Fitted({ uri, children }: FittedProps): ReactNode {
  const shape = useImageResolution({ uri }).resolution;
  const [room, setRoom] = useState<Size>();
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <View style={styles.centred}>{shape && room && children(fitWithin(shape, room))}</View>
    </View>
  );
}

type Props = {
  uri: string;
  label: string;
  /** Laid over the image, and moved and scaled with it. */
  children?: ReactNode;
};

export function ZoomableImage({ uri, label, children }: Props): ReactNode {
  return (
    <Fitted uri={uri}>
      {(size) => (
        <View style={StyleSheet.absoluteFill}>
          <ResumableZoom maxScale={MAX_SCALE} extendGestures tapsEnabled={!children}>
            <View style={size}>
              {/* Android would otherwise decode it at screen size, and blur it when zoomed. */}
              <Image
                accessibilityLabel={label}
                source={{ uri }}
                resizeMethod="scale"
                style={size}
              />
              {children}
            </View>
          </ResumableZoom>
        </View>
      )}
    </Fitted>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, overflow: 'hidden' },
  centred: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
