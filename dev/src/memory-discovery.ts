import type { DiscoveryAdapter, DiscoveryOptions } from '@crosslane/core';

export interface MemoryDiscoveryNetwork {
  createAdapter(): DiscoveryAdapter;
}

/** An in-process stand-in for mDNS. Every record has the address 127.0.0.1 and also reaches its own announcer. */
export function createMemoryDiscoveryNetwork(): MemoryDiscoveryNetwork {
  const members = new Map<DiscoveryAdapter, DiscoveryOptions>();

  function deliverRecord({ announcement }: DiscoveryOptions, browser: DiscoveryOptions): void {
    if (announcement) browser.onRecord({ addresses: ['127.0.0.1'], port: announcement.port, txt: announcement.txt });
  }

  function createAdapter(): DiscoveryAdapter {
    const adapter: DiscoveryAdapter = {
      async startDiscovery(newMember) {
        members.set(adapter, newMember);
        for (const member of members.values()) {
          deliverRecord(newMember, member);
          if (member !== newMember) deliverRecord(member, newMember);
        }
      },
      async stopDiscovery() {
        members.delete(adapter);
      },
    };
    return adapter;
  }

  return { createAdapter };
}
