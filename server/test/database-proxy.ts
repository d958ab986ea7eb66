import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';
import { withDatabaseUser } from '../src/settings/addresses';

/** A TCP proxy to the database at `databaseUrl`, whose connections can be made to drop all data. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, user, password, database } = new pg.Client(withDatabaseUser(databaseUrl));
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets: Socket[] = [];

  const proxy = createServer(downstream => {
    const upstream = connect(target);
    sockets.push(downstream, upstream);
    downstream.pipe(upstream).pipe(downstream);
    downstream.on('error', () => upstream.destroy());
    upstream.on('error', () => downstream.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(`postgres://127.0.0.1:${(proxy.address() as AddressInfo).port}/${database}`);
  url.username = user!;
  url.password = password ?? '';

  return {
    url: url.href,
    /** Open connections stay open and deliver nothing. Later connections are not affected. */
    dropTraffic() {
      for (const socket of sockets) socket.unpipe().resume();
    },
    stop() {
      for (const socket of sockets) socket.destroy();
      proxy.close();
    },
  };
}
