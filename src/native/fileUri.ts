const FILE_URI_PREFIX = 'file://';

export function isFileUri(uri: string): boolean {
  return uri.startsWith(FILE_URI_PREFIX);
}

/** Escapes each segment, so that `#`, `?` and `%` stay part of a name. */
export function encodePath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}

/** A native address is an absolute path or already a URI. */
export function convertAddressToUri(address: string): string {
  return address.startsWith('/') ? FILE_URI_PREFIX + encodePath(address) : address;
}
