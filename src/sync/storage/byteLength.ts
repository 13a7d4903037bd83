export const byteLength = (text: string): number => new TextEncoder().encode(text).length;
