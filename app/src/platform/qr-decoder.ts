/** Phones decode with the system's own scanner. */
export function prepareQrDecoder(): void {}
