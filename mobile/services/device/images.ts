import { keptPhotoSize, type Size } from '@shelfround/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

export type Picture = Size & { uri: string };

/** A left-to-right flip, if any, and then quarter turns clockwise. */
export type Orientation = { isFlipped: boolean; turns: number };

export type Images = {
  /** Photos from the gallery. Empty if the user cancels. */
  pick(limit: number): Promise<{ uri: string; fileSize?: number }[]>;
  /** A JPEG of the size that photos are kept at. It is upright before `orientation` applies. */
  prepare(uri: string, orientation?: Orientation): Promise<Picture>;
};

export const images: Images = {
  async pick(limit) {
    const options = { allowsMultipleSelection: limit > 1, selectionLimit: limit };
    return (await launchImageLibraryAsync(options)).assets ?? [];
  },
  async prepare(uri, orientation) {
    // Measured once loaded: a picker may report the size from before the EXIF rotation.
    const context = ImageManipulator.manipulate(uri);
    const upright = await context.renderAsync();
    const size = keptPhotoSize(upright);
    if (size.width !== upright.width) context.resize(size);
    if (orientation?.isFlipped) context.flip('horizontal');
    if (orientation?.turns) context.rotate(orientation.turns * 90);
    const result = await context.renderAsync();
    // The editor compresses its result itself.
    const saved = await result.saveAsync({
      format: SaveFormat.JPEG,
      compress: orientation ? 1 : 0.8,
    });
    // A decoded camera photo holds about 50 MB, too much to leave to the collector.
    [context, upright, result].forEach((native) => native.release());
    return saved;
  },
};
