import { createMemoryFileStore } from '@scribloop/dev/standIns/memoryFileStore';

const WRITE_OPERATIONS = ['writeFile', 'appendText', 'copyFile'];

function getFirstHalf(content) {
  return content.slice(0, content.length / 2);
}

/**
 * A file store whose operations fail on demand. `setFault` takes a function that is called with the name of each
 * operation and returns how much of it happens before it throws ('none', 'half' or 'all'), or null to let it succeed.
 */
export function createFaultyFileStore(files) {
  const store = createMemoryFileStore(files);
  let getFault = null;

  const halfOperations = {
    writeFile: (path, content) => store.writeFile(path, getFirstHalf(content)),
    appendText: (path, text) => store.appendText(path, getFirstHalf(text)),
    copyFile: (source, destination) => store.writeFile(destination, getFirstHalf(store.readBytes(source))),
    deletePath: path =>
      getFirstHalf([...files.keys()].filter(key => key.startsWith(`${path}/`))).forEach(key => files.delete(key)),
  };

  function runOperation(name, parameters) {
    const fault = getFault?.(name) ?? null;
    if (fault === null) return store[name](...parameters);
    if (fault === 'half') halfOperations[name]?.(...parameters);
    if (fault === 'all') store[name](...parameters);
    throw new Error(`Injected fault in ${name}(${parameters[0]})`);
  }

  return {
    fileStore: Object.fromEntries(
      Object.keys(store).map(name => [
        name,
        name === 'getUri' ? store.getUri : (...parameters) => runOperation(name, parameters),
      ]),
    ),
    setFault: value => (getFault = value),
    setDiskFull: isFull => (getFault = name => (isFull && WRITE_OPERATIONS.includes(name) ? 'half' : null)),
  };
}
