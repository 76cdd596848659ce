import { Resource } from './Resource';

/** One `Resource` per key, created on first use. */
export class ResourceMap<Key, Value> {
  private readonly resourcesByKey = new Map<Key, Resource<Value>>();

  constructor(private readonly fetchValue: (key: Key) => Promise<Value>) {}

  getResource(key: Key): Resource<Value> {
    const resource = this.resourcesByKey.get(key) ?? new Resource(() => this.fetchValue(key));
    this.resourcesByKey.set(key, resource);
    return resource;
  }
}
