import { Bonjour } from 'bonjour-service';

import type { ControllerState } from './state';

/** Advertises `_bioctl._tcp`. The returned function sends the goodbye packet and closes the socket. */
export function advertiseController(state: ControllerState, port: number): () => Promise<void> {
  const bonjour = new Bonjour({}, (error: Error) => {
    console.warn(`mDNS response failed: ${error.message}`);
  });
  bonjour.publish({
    name: state.name,
    type: 'bioctl',
    // The default is the machine's host name, but mDNS resolves only names in .local.
    host: `${state.id}.local`,
    port,
    txt: { fw: state.firmwareVersion, adv: state.isLicensed ? '1' : '0' },
    // The server listens on IPv4 only.
    disableIPv6: true,
  });
  return async () => {
    await new Promise((resolve) => bonjour.unpublishAll(resolve));
    bonjour.destroy();
  };
}
