/** The system's own gothic. */
export const FONT_FAMILY: string | undefined = undefined;

/** A length that grows with the student's text size. A phone scales font sizes by itself. */
export const scaled = (size: number): number => size;
