import { isIP } from 'node:net';
import { userInfo } from 'node:os';

export const isLoopback = (host: string) =>
  ['localhost', '::1', '[::1]'].includes(host.toLowerCase()) ||
  (isIP(host) === 4 && host.startsWith('127.'));

/** An IP address, alone or with a prefix length. */
export function isAddressRange(text: string): boolean {
  const [, address = '', prefix = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const version = isIP(address);
  return version !== 0 && Number(prefix) <= (version === 4 ? 32 : 128);
}

export const isPrivateHttp = ({ protocol, hostname }: URL) =>
  protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname));

export function isPrivateDatabase({ hostname, searchParams }: URL): boolean {
  const { host = decodeURIComponent(hostname), sslmode } = Object.fromEntries(searchParams);
  return host.startsWith('/') || isLoopback(host) || sslmode === 'verify-full';
}

/** With no user named, connect as psql does. The driver would rely on $USER, which is often unset. */
export function withDatabaseUser(address: string, user = process.env.PGUSER): string {
  const url = new URL(address);
  if (!url.username && !url.searchParams.has('user'))
    url.searchParams.set('user', user ?? userInfo().username);
  return url.href;
}
