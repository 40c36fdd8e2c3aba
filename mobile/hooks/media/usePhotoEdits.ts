import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useDevice } from '@/context/device';
import { flatten } from '@/services/core/media/flatten';
import type { FileContent } from '@/services/core/media/heldFiles';
import type { Picture } from '@/services/device/images';
import { UNTOUCHED, type Drawing } from '@/utils/drawing';

type PhotoEdits = {
  drawing: Drawing;
  /** The photo as turned and flipped, without the strokes. */
  picture: UseQueryResult<Picture>;
  isEdited: boolean;
  apply(edit: (drawing: Drawing) => Drawing): void;
  undo(): void;
  render(picture: Picture): Promise<FileContent>;
};

export function usePhotoEdits(uri: string): PhotoEdits {
  const { images, files } = useDevice();
  const [history, setHistory] = useState<Drawing[]>([]);
  const drawing = history.at(-1) ?? UNTOUCHED;
  const { isFlipped, turns, strokes } = drawing;
  return {
    drawing,
    // Always from the original, so that turning it many times loses no quality.
    picture: useQuery({
      queryKey: ['picture', uri, isFlipped, turns],
      queryFn: () => images.prepare(uri, { isFlipped, turns }),
      gcTime: 0,
    }),
    isEdited: history.length > 0,
    apply: (edit) => setHistory((past) => [...past, edit(past.at(-1) ?? UNTOUCHED)]),
    undo: () => setHistory((past) => past.slice(0, -1)),
    render: async (picture) => flatten(await files.readUri(picture.uri), strokes),
  };
}
