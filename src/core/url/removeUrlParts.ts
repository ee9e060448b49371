/** `href` must be normalized, so that its user info holds no slash. */
export function removeUserInfo(href: string): string {
  return href.replace(/^(https?:\/\/)[^/]*@/, '$1');
}

export function removeFragment(href: string): string {
  return href.replace(/#.*/, '');
}
