import { fitWithin, type Size } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { ResumableZoom, useImageResolution } from 'react-native-zoom-toolkit';

const MAX_SCALE = 8;

type FittedProps = { shape: Size | undefined; children(size: Size): ReactNode };

/** Fills its parent, and tells the largest size of a shape that fits there. */
export function Fitted({ shape, children }: FittedProps): ReactNode {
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
  /** Off while a finger's drag means something else. */
  canPan?: boolean;
  /** Laid over the image, and moved and scaled with it. */
  children?(size: Size): ReactNode;
};

export function ZoomableImage({ uri, label, canPan = true, children }: Props): ReactNode {
  return (
    <Fitted shape={useImageResolution({ uri }).resolution}>
      {(size) => (
        <View style={StyleSheet.absoluteFill}>
          <ResumableZoom maxScale={MAX_SCALE} panEnabled={canPan} tapsEnabled={!children}>
            <View style={size}>
              <Image
                accessibilityLabel={label}
                source={{ uri }}
                resizeMethod="scale"
                style={size}
              />
              {children?.(size)}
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
