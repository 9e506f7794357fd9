/** Replaces react-native-nitro-modules. Tests put their objects in this map. */
export const hybridObjects = new Map<string, object>();

export const NitroModules = {
  createHybridObject(name: string) {
    if (!hybridObjects.has(name)) {
      throw new Error(`The test registered no hybrid object named ${name}`);
    }
    return hybridObjects.get(name);
  },
};
