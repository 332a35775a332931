export function flattenMessages(messages: object, prefix = ''): [key: string, message: string][] {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenMessages(value, `${prefix}${name}.`),
  );
}

export function formatWithDigits(translator, key: string, message: string) {
  const values = Object.fromEntries([...message.matchAll(/\{(\w+)[,}]/g)].map(([, name]) => [name, '7']));
  return [0, 1, 2].map((count) => translator(key, { ...values, count })).join();
}
