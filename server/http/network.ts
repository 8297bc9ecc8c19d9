/** Names the network that a request came from, for rate limits. */
import ipaddr from 'ipaddr.js';

/** An IPv4 address whole, or an IPv6 address's first 64 bits, since one subscriber owns all the rest. */
export function networkOf(address: string): string {
    return ipaddr.isValid(address) ? ipaddr.process(address).toByteArray().slice(0, 8).join('.') : 'unknown';
}
