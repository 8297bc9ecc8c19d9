/** Runs a server as a process of its own on a free port, the way that `npm run server` does. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** The script's first line of output ends with its address. */
export async function startServerProcess(
    settings: Record<string, string>,
    script = require.resolve('../../server/main'),
) {
    const server = spawn(process.execPath, ['--max-old-space-size=512', '--require', 'tsx/cjs', script], {
        env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...settings },
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(server, 'exit');
    const url = await new Promise<string>((resolve, reject) => {
        createInterface(server.stdout).once('line', (line) => resolve(line.slice(line.indexOf('http://'))));
        void exited.then(() => reject(new Error('The server stopped before it was listening.')));
    });

    async function close() {
        server.kill();
        await exited;
    }
    return { url, pid: server.pid, close };
}
