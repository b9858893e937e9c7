interface Resource {
  close(): void | Promise<void>;
}

export interface ResourceScope {
  /** Returns a copy of `resource` that leaves the scope when it is closed. A closed scope closes it at once. */
  addResource: <Value extends Resource>(resource: Value) => Value;
  /** Closes the resources that are still open. */
  close: () => Promise<void>;
}

export function createResourceScope(): ResourceScope {
  const openResources = new Set<Resource>();
  let closing: Promise<unknown> | null = null;

  function closeResources(resources: Iterable<Resource>): Promise<unknown> {
    return Promise.allSettled(Array.from(resources, async (resource) => resource.close()));
  }

  return {
    addResource(resource) {
      if (closing) void closeResources([resource]);
      else openResources.add(resource);
      return {
        ...resource,
        close() {
          openResources.delete(resource);
          return resource.close();
        },
      };
    },
    async close() {
      closing ??= closeResources(openResources);
      await closing;
    },
  };
}
