import TextRecognition from '@react-native-ml-kit/text-recognition';

/** Gives the lines of text in a picture. */
export type TextReader = (uri: string) => Promise<string[]>;

/** The model is inside the app, so this needs no signal and the picture stays on the phone. */
export const readText: TextReader = async (uri) => {
  const { blocks } = await TextRecognition.recognize(uri);
  return blocks.flatMap(({ lines }) => lines.map(({ text }) => text));
};
