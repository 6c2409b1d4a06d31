/** Phones press any focused control on Space by themselves. */
export const pressOnSpace = (_press: () => void): object => ({});
