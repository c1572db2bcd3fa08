export const encodeText = (text: string): Uint8Array => new TextEncoder().encode(text);

export const decodeText = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);
