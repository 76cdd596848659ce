/** The addresses that the stand-in reports in `dhcp` mode. It does not listen on them. */
export const DHCP_LEASE = { ip: '10.0.0.42', mask: '255.255.255.0', gateway: '10.0.0.1' } as const;
