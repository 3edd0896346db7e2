// Fake files are data URIs, which an <Image> can show and localStorage can hold.

export function encodeDataUri(bytes, mimeType) {
  const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  return `data:${mimeType};base64,${btoa(binaryText)}`;
}

export function decodeDataUri(uri) {
  return Uint8Array.from(atob(uri.split(',')[1]), (character) => character.charCodeAt(0));
}
