/** Builds a table on first use, so that starting the app pays for none of them. */
export function lazy<T extends object>(build: () => T): () => T {
  let value: T | undefined;
  return () => {
    value ??= build();
    return value;
  };
}

/** Works an answer out once for each app. A phone has few, and asks about them again and again. */
export function perApp<T>(answer: (appId: string) => T): (appId: string) => T {
  const answers = new Map<string, T>();
  return (appId) => {
    const value = answers.get(appId) ?? answer(appId);
    answers.set(appId, value);
    return value;
  };
}
