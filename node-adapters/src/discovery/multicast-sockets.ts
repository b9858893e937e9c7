import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';
import { listLanInterfaces, type LanInterface } from '../network.ts';

const MDNS_PORT = 5353;
const MDNS_TTL = 255;

interface MulticastGroup {
  type: 'udp4' | 'udp6';
  groupAddress: string;
  /** The interface in the notation of `Socket.setMulticastInterface`. */
  interfaceAddress: string;
}

export interface MulticastSocket {
  socket: Socket;
  groupAddress: string;
}

/**
 * Opens an mDNS socket for each IP version of each LAN interface. A single socket would send on the interface of the
 * default route only, and a hotspot host has no such route.
 */
export async function openMulticastSockets(): Promise<MulticastSocket[]> {
  const sockets = await Promise.all(listLanInterfaces().flatMap(listGroups).map(joinGroup));
  return sockets.filter((socket) => socket !== null);
}

function listGroups({ name, addresses }: LanInterface): MulticastGroup[] {
  const groups: MulticastGroup[] = [];
  const ipv4Address = addresses.find(({ family }) => family === 'IPv4')?.address;
  if (ipv4Address) groups.push({ type: 'udp4', groupAddress: '224.0.0.251', interfaceAddress: ipv4Address });
  if (addresses.some(({ family }) => family === 'IPv6')) {
    const zone = process.platform === 'win32' ? addresses.find(({ scopeid }) => scopeid)?.scopeid : name;
    groups.push({ type: 'udp6', groupAddress: 'ff02::fb', interfaceAddress: `::%${zone}` });
  }
  return groups;
}

/** Resolves with null when the interface has no multicast or has just gone down; the other interfaces still work. */
async function joinGroup({ type, groupAddress, interfaceAddress }: MulticastGroup): Promise<MulticastSocket | null> {
  const socket = createSocket({ type, reuseAddr: true, ipv6Only: type === 'udp6' });
  try {
    await once(socket.bind(MDNS_PORT), 'listening');
    socket.addMembership(groupAddress, interfaceAddress);
    socket.setMulticastInterface(interfaceAddress);
    socket.setMulticastTTL(MDNS_TTL);
    return { socket, groupAddress };
  } catch {
    socket.close();
    return null;
  }
}
