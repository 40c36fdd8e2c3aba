import { Camera as ExpoCamera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef, type ComponentType, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';

/** `shoot` gives the address of a passing file. */
export type Shutter = { shoot(): Promise<string | undefined> };

export type PreviewProps = {
  ref?: Ref<Shutter>;
  hasTorch: boolean;
  onReady?(): void;
  onFailure(): void;
  /** Called for every frame that shows a code, and sometimes with none. */
  onBarcode?(code: string | undefined): void;
};

export type Camera = { askPermission(): Promise<boolean>; Preview: ComponentType<PreviewProps> };

const BARCODES: BarcodeSettings = {
  barcodeTypes: [
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'itf14',
    'code128',
    'code39',
    'datamatrix',
    'qr',
  ],
};

function Preview({ ref, hasTorch, onReady, onFailure, onBarcode }: PreviewProps): ReactNode {
  const view = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    shoot: async () => (await view.current?.takePictureAsync({ quality: 0.9 }))?.uri,
  }));
  return (
    <CameraView
      ref={view}
      facing="back"
      enableTorch={hasTorch}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onFailure}
      barcodeScannerSettings={onBarcode && BARCODES}
      onBarcodeScanned={onBarcode && (({ data }) => onBarcode(data))}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: Camera = {
  askPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  Preview,
};
