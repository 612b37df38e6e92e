import type {Unsubscribe} from '../services/platform';

/** Holds events emitted with no handler, and gives them to the next one, once. */
export function createBufferedEmitter<Event>() {
  const handlers = new Set<(event: Event) => void>();
  const pendingEvents: Event[] = [];

  function emit(event: Event): void {
    if (handlers.size === 0) {
      pendingEvents.push(event);
    }
    handlers.forEach(handler => handler(event));
  }

  function subscribe(handler: (event: Event) => void): Unsubscribe {
    handlers.add(handler);
    pendingEvents.splice(0).forEach(event => handler(event));
    return () => {
      handlers.delete(handler);
    };
  }

  return {emit, subscribe};
}
