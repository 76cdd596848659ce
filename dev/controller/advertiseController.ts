import { Bonjour } from 'bonjour-service';

import type { ControllerState } from './state';

interface Advertisement {
  /** Sends the mDNS goodbye packet, so that clients remove the record, and closes the socket. */
  stop: () => Promise<void>;
}

/** Advertises the controller as `_bioctl._tcp` on the local network. */
export function advertiseController(state: ControllerState, port: number): Advertisement {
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

  return {
    stop: async () => {
      await new Promise((resolve) => bonjour.unpublishAll(resolve));
      bonjour.destroy();
    },
  };
}
