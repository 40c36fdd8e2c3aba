// The receipt encoder reads this browser global as it loads, and phones have none. It would be
// used only to print pictures.
(globalThis as { ImageData?: unknown }).ImageData ??= class {};
