import { EventEmitter } from 'node:events';

// jest-expo mocks an ExpoGo module, which makes libraries behave as in Expo Go. A built app has none.
Object.assign(globalThis.expo.modules, { ExpoGo: false });

/**
 * Registers `members` where `requireNativeModule(name)` finds them, so that the library's own JavaScript runs on
 * top. Must run before the library is imported. Returns the emitter of the module's events.
 */
export function installNativeModule(name: string, members: object): EventEmitter {
  const events = new EventEmitter();
  Object.assign(globalThis.expo.modules, {
    [name]: {
      ...members,
      __expo_module_name__: name,
      emit: (eventName: string, event: unknown) => events.emit(eventName, event),
      addListener(eventName: string, listener: (event: unknown) => void) {
        events.on(eventName, listener);
        return { remove: () => events.off(eventName, listener) };
      },
    },
  });
  return events;
}
