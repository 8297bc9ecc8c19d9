/** A TCP proxy in front of the test's database, which a test can cut or stall. */
import { once } from 'node:events';
import net from 'node:net';

import { Client } from 'pg';

export async function databaseProxy(url) {
    const { host, port, user, password, database } = new Client(url);
    const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
    const sockets = new Set();
    let stalled = false;

    function forward(from, to) {
        sockets.add(from);
        from.on('data', (bytes) => stalled || to.write(bytes));
        from.on('error', () => {});
        from.on('close', () => to.destroy());
    }
    const proxy = net.createServer((near) => {
        const far = net.connect(target);
        forward(near, far);
        forward(far, near);
    });
    const listen = (at) => once(proxy.listen(at, '127.0.0.1'), 'listening');
    await listen(0);
    const ownPort = proxy.address().port;
    const login = [user, password ?? ''].map(encodeURIComponent).join(':');

    return {
        url: `postgres://${login}@127.0.0.1:${ownPort}/${database}`,
        port: ownPort,
        stall() {
            stalled = true;
        },
        cut() {
            proxy.close();
            for (const socket of sockets) socket.destroy();
        },
        async mend() {
            stalled = false;
            if (!proxy.listening) await listen(ownPort);
        },
    };
}
