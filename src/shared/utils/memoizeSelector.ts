/**
 * Shares the result of `select` between components, while its arguments keep their
 * identity. The result is released together with `source`.
 */
export function memoizeSelector<
  Source extends object,
  Options extends unknown[],
  Result,
>(
  select: (source: Source, ...options: Options) => Result,
): (source: Source, ...options: Options) => Result {
  const calls = new WeakMap<Source, { options: Options; result: Result }>();
  return (source, ...options) => {
    const call = calls.get(source);
    if (call?.options.every((option, index) => option === options[index])) {
      return call.result;
    }
    const result = select(source, ...options);
    calls.set(source, { options, result });
    return result;
  };
}
