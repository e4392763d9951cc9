/** The server and Expo's bundler, each reloading on change, behind one address. */
import { spawn } from 'node:child_process';
import { createServer, type IncomingMessage } from 'node:http';
import { Socket } from 'node:net';
import { API_PATHS } from '@tto/model/api/route';
import { parseSettings } from '@tto/server/settings';
import getPort from 'get-port';
import { createProxyServer } from 'httpxy';
import { APP, EXPO, EXPO_ENV } from './run-program';

export async function dev(): Promise<void> {
  const { port, host } = parseSettings(process.env);
  const [apiPort, appPort] = [await getPort(), await getPort()];
  const address = `http://${host}:${port}`;

  // One origin for both, because the sign-in is a same-origin cookie.
  const proxy = createProxyServer({});
  const route = ({ url = '' }: IncomingMessage): { target: string } => ({
    target: API_PATHS.test(url) ? `http://127.0.0.1:${apiPort}` : `http://localhost:${appPort}`,
  });
  const front = createServer((request, response) => {
    proxy.web(request, response, route(request)).catch(() => response.destroy());
  });
  front.on('upgrade', (request, socket, head) => {
    if (socket instanceof Socket)
      proxy.ws(request, socket, route(request), head).catch(() => socket.destroy());
  });
  front.on('error', () => {
    console.error(`Port ${port} is in use: stop what is using it, or set PORT to another.`);
    process.exit(1);
  });
  await new Promise<void>((resolve) => front.listen(port, host, resolve));

  const children = [
    spawn(
      process.execPath,
      [
        'node_modules/tsx/dist/cli.mjs',
        'watch',
        '--clear-screen=false',
        'apps/server/src/cli/main.ts',
      ],
      {
        env: { ...process.env, PORT: String(apiPort), HOST: '127.0.0.1', PUBLIC_URL: address },
        stdio: ['ignore', 'inherit', 'inherit'],
      },
    ),
    spawn(process.execPath, [EXPO, 'start', '--port', String(appPort)], {
      cwd: APP,
      env: { ...EXPO_ENV, CI: undefined },
      stdio: ['ignore', 'ignore', 'inherit'],
    }),
  ];
  // The terminal sends Ctrl-C to the children itself, and a second one would make them hurry.
  process.on('SIGINT', () => undefined);
  process.on('SIGTERM', () => children.forEach((child) => child.kill()));
  await Promise.all(children.map((child) => new Promise((resolve) => child.on('exit', resolve))));
  process.exit(0);
}
