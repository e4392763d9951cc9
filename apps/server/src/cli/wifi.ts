import { networkInterfaces } from 'node:os';
import { PlainError } from '../plain-error';
import type { Settings } from '../settings';

const VIRTUAL = /^(docker|br-|veth|virbr|vmnet|vboxnet|vEthernet|utun|tun|tap|wg|tailscale)/;

/** The settings with which phones on the same network can reach the server. */
export function openToWifi(settings: Settings, interfaces = networkInterfaces()): Settings {
  const open = { ...settings, host: '0.0.0.0' };
  if (settings.publicUrl) return open;
  const found = Object.entries(interfaces)
    .sort(([a], [b]) => Number(VIRTUAL.test(a)) - Number(VIRTUAL.test(b)))
    .flatMap(([, addresses = []]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found) throw new PlainError('This computer is on no network, so no phone could reach it.');
  return { ...open, publicUrl: `http://${found.address}:${settings.port}` };
}
