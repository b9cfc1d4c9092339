/** Returns the URL of a page that shows one phone and no panel. */
export function buildPhoneUrl(phoneId: string, { isAppClosed = false } = {}): string {
  return `/?phone=${phoneId}${isAppClosed ? '&closed' : ''}`;
}

export function parsePhoneUrl(): { phoneId: string; isPhoneUrl: boolean; isAppClosed: boolean } {
  const query = new URLSearchParams(location.search);
  return {
    phoneId: query.get('phone') ?? '1',
    isPhoneUrl: query.has('phone'),
    isAppClosed: query.has('closed'),
  };
}
