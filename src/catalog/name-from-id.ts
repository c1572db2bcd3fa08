const FILLER = /^(ios|iphone|ipad|app|mobile|client|prod|release)$/i;

export function nameFromId(appId: string): string {
  const labels = appId.split('.').filter((label) => label && !FILLER.test(label));
  const label = labels.pop() ?? appId;
  return label.charAt(0).toUpperCase() + label.slice(1);
}
