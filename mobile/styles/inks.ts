/** The photo editor's pens. They end up in the photo, so they are the same in light and dark. */
export const INKS = { red: '#F01818', yellow: '#FFD600', green: '#00C853', white: '#FFFFFF' };
export type Ink = keyof typeof INKS;

/** A signature is dark on white in either colour scheme, and is saved at this size. */
export const SIGNATURE = { ink: '#11181C', paper: '#FFFFFF', width: 900, height: 540 };
