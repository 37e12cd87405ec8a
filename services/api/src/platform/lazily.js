/** Builds on first use, and again after `forget()` or a failure. */
export function lazily(build) {
  let built;
  const get = () =>
    (built ??= build().catch(error => {
      built = undefined;
      throw error;
    }));
  return Object.assign(get, { forget: () => (built = undefined) });
}
