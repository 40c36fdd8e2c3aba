import { printToFileAsync } from 'expo-print';

/** Lays a page out as a passing PDF file, and gives its URI. */
export type PdfMaker = (html: string) => Promise<string>;

const A5 = { width: 420, height: 595 };
const MARGIN = 28;

export const makePdf: PdfMaker = async (html) => {
  // iOS takes its margins from here, and Android from the page's own style.
  const margins = { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN };
  return (await printToFileAsync({ html, margins, ...A5 })).uri;
};
