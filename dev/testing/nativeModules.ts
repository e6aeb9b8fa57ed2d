/// <reference types="jest" />
import { NativeModules } from 'react-native';

type Members = Record<string | symbol, unknown>;

/** Returns an object with every method, each a mock that resolves to undefined unless given. */
export function createNativeStub(members: Members = {}): Members {
  return new Proxy(members, {
    get(target, name) {
      if (!(name in target) && typeof name === 'string' && name !== 'then') {
        target[name] = name === 'getConstants' ? () => ({}) : jest.fn(async () => undefined);
      }
      return target[name];
    },
  });
}

/** Registers stubs as native modules, so that the libraries' own JavaScript runs on top of them. */
export function installNativeModules(membersByName: Record<string, Members>): void {
  for (const [name, members] of Object.entries(membersByName)) {
    NativeModules[name] = createNativeStub(members);
  }
}
