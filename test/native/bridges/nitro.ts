import { version } from 'react-native-nitro-modules/package.json';

type HybridObjectFactory = () => object;

const factories = new Map<string, HybridObjectFactory>();

/** Registers Nitro hybrid objects by name. Call it before the code under test requires their library. */
export function installHybridObjects(newFactories: Record<string, HybridObjectFactory>): void {
  for (const [name, factory] of Object.entries(newFactories)) factories.set(name, factory);

  Object.assign(globalThis, {
    NitroModulesProxy: {
      version,
      createHybridObject(name: string) {
        const factory = factories.get(name);
        if (!factory) throw new Error(`no fake is installed for the hybrid object ${name}`);
        return factory();
      },
    },
  });
}
