/** Runs the production server as a process of its own, on a free port. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export async function startServerProcess(settings: Record<string, string>) {
    const server = spawn(process.execPath, ['--import', 'tsx', path.join(__dirname, '../../server/main.ts')], {
        env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...settings },
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(server, 'exit');
    const url = await new Promise<string>((resolve, reject) => {
        createInterface(server.stdout).on('line', (line) => {
            const address = /^Limberday server listening at (\S+)/.exec(line)?.[1];
            if (address) resolve(address);
        });
        void exited.then(() => reject(new Error('The server stopped before it was listening.')));
    });

    async function close() {
        server.kill();
        await exited;
    }
    return { url, pid: server.pid, close };
}
