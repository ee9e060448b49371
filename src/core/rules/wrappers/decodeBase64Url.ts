/** Returns a binary string, which is empty if `encodedText` is not base64url, as in a truncated link. */
export function decodeBase64Url(encodedText: string): string {
  try {
    return atob(encodedText.replace(/-/g, '+').replace(/_/g, '/'));
  } catch {
    return '';
  }
}
