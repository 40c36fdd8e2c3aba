import type { TextReader } from '@/services/device/ocr';

/** A browser has no text recognition, so whoever is at the keyboard reads the picture. */
export const readText: TextReader = async () =>
  (prompt('Stand-in for OCR: what text does the picture show?') ?? '').split('\n');
