export const FONT_FAMILY: string | undefined =
  '-apple-system, "Hiragino Sans", "Noto Sans JP", "Noto Sans CJK JP", "Yu Gothic UI", Meiryo, sans-serif';

/** Pixels ignore the browser's text size; react-native-web passes rem through, though its types want a number. */
export const scaled = (size: number): number => `${size / 16}rem` as unknown as number;
