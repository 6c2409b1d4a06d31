/** Remembers the answer for each object. Records and shelves never change, so an answer never goes stale. */
export function memoizeByObject<K extends object, V>(compute: (key: K) => V): (key: K) => V {
  const answers = new WeakMap<K, V>();
  return (key) => {
    if (!answers.has(key)) answers.set(key, compute(key));
    return answers.get(key) as V;
  };
}

/** Remembers the last answer, until one of the arguments is another object. */
export function memoizeLast<A extends readonly unknown[], V>(compute: (...args: A) => V): (...args: A) => V {
  let last: { args: A; answer: V } | undefined;
  return (...args) => {
    if (!last?.args.every((each, index) => each === args[index])) last = { args, answer: compute(...args) };
    return last.answer;
  };
}
