type Listener = (event: unknown) => void;

/**
 * Registers `members` as the Expo native module `name`, and returns them with `emit`, which sends an event
 * to the module's JavaScript listeners. Call it before the code under test requires the module.
 */
export function installExpoModule<Members extends object>(name: string, members: Members) {
  const listenersByEvent = new Map<string, Set<Listener>>();

  function addListener(eventName: string, listener: Listener) {
    const listeners = listenersByEvent.get(eventName) ?? new Set();
    listenersByEvent.set(eventName, listeners.add(listener));
    return { remove: () => void listeners.delete(listener) };
  }

  function emitEvent(eventName: string, event?: unknown) {
    for (const listener of [...(listenersByEvent.get(eventName) ?? [])]) listener(event);
  }

  globalThis.expo.modules[name] = { ...members, addListener, __expo_module_name__: name };
  return { ...members, emit: emitEvent };
}
