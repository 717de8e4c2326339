/** The keys of an English namespace with any strings as values, so a missing key is a type error. */
export type Translation<Namespace> = {
  [Key in keyof Namespace]: Namespace[Key] extends string ? string : Translation<Namespace[Key]>;
};
