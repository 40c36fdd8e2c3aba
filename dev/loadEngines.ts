import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { prepareZXingModule } from 'barcode-detector';
import skiaWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import barcodeWasm from 'zxing-wasm/reader/zxing_reader.wasm';

/** In a browser, Skia and the barcode reader are WebAssembly. Both load now, to work offline later. */
export function loadEngines(): Promise<unknown> {
  return Promise.all([
    LoadSkiaWeb({ locateFile: () => skiaWasm }),
    prepareZXingModule({
      overrides: { locateFile: () => String(barcodeWasm) },
      fireImmediately: true,
    }),
  ]);
}
