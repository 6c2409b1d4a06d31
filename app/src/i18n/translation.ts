/** The English texts of a namespace: exactly the keys that the Japanese ones have. */
export type Translation<Japanese> = {
  readonly [Key in keyof Japanese]: Japanese[Key] extends string ? string : Translation<Japanese[Key]>;
};
