/** The addresses that people are sent, and type. */

export function joinLink(serverUrl: string, code: string): string {
  return `${serverUrl}/join?code=${code}`;
}

export function personalLink(serverUrl: string, secret: string): string {
  return `${serverUrl}/link#${secret}`;
}

/** From a typed address or a pasted link. Without a scheme, only a local address is plain HTTP. */
export function serverOrigin(typed: string): string {
  const [, scheme, host = ''] =
    /^(?:(https?):\/\/)?([^/?#\s]*)/.exec(typed.trim().toLowerCase()) ?? [];
  const isLocal = /^(\d+(\.\d+){3}|localhost|[^:]+\.local)(:\d+)?$/.test(host);
  return `${scheme ?? (isLocal ? 'http' : 'https')}://${host}`;
}

/** A join link or a personal link as the phone app opens it, with its server. Else null. */
export function appLink(link: string): string | null {
  const [, server, page, query = '', secret = ''] =
    /^(https?:\/\/[^/]+)\/(join|link)(?:\?([^#]*))?(#.*)?$/.exec(link.trim()) ?? [];
  return server
    ? `tto://${page}?server=${encodeURIComponent(server)}${query && `&${query}`}${secret}`
    : null;
}
