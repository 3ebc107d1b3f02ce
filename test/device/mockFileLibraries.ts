// Stand-ins for the native file libraries, written from their source. They exercise the adapters'
// own logic and prove nothing about the libraries. Import this module before src/device.

/** The state of the simulated device. `files` maps a path or content URI to its bytes. */
export const mockDevice = {
  platform: { OS: 'ios' },
  files: new Map<string, Buffer>(),
  launchUrl: null,
  urlListeners: new Set(),
  /** The source of each `copyFile` call, in order. */
  copiedUris: [],
  /** `copyFile` awaits this after the first half of a file. Nothing else can stop the copy. */
  onHalfCopied: async () => {},
};

export function resetDevice(platformName: 'ios' | 'android') {
  mockDevice.platform.OS = platformName;
  mockDevice.files.clear();
  mockDevice.launchUrl = null;
  mockDevice.urlListeners.clear();
  mockDevice.copiedUris = [];
  mockDevice.onHalfCopied = async () => {};
}

jest.mock('react-native', () => ({
  Platform: mockDevice.platform,
  Linking: {
    getInitialURL: async () => mockDevice.launchUrl,
    addEventListener(_eventName, listener) {
      mockDevice.urlListeners.add(listener);
      return { remove: () => mockDevice.urlListeners.delete(listener) };
    },
  },
}));

jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));

jest.mock('react-native-quick-base64', () => jest.requireActual('base64-js'));

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  saveDocuments: jest.fn(),
  isErrorWithCode: error => 'code' in error,
  errorCodes: {
    OPERATION_CANCELED: 'OPERATION_CANCELED',
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
    UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE',
    NULL_PRESENTER: 'NULL_PRESENTER',
  },
}));

jest.mock('@dr.pogodin/react-native-fs', () => {
  const { files } = mockDevice;

  function listTree(root) {
    return [...files.keys()].filter(path => path === root || path.startsWith(`${root}/`));
  }

  function getContent(path) {
    if (!files.has(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
    return files.get(path);
  }

  return {
    CachesDirectoryPath: '/caches',
    DocumentDirectoryPath: '/documents',
    TemporaryDirectoryPath: '/tmp',
    mkdir: async () => {},
    exists: async path => listTree(path).length > 0,
    stat: async path => ({ size: getContent(path).length }),
    readFile: async path => getContent(path).toString('base64'),
    writeFile: async (path, base64) => files.set(path, Buffer.from(base64, 'base64')),
    async copyFile(source, target) {
      mockDevice.copiedUris.push(source);
      const content = getContent(source);
      files.set(target, content.subarray(0, content.length / 2));
      await mockDevice.onHalfCopied();
      files.set(target, content);
    },
    async read(path, length, offset) {
      return getContent(path).toString('base64', offset, length > 0 ? offset + length : undefined);
    },
    async appendFile(path, base64) {
      files.set(path, Buffer.concat([getContent(path), Buffer.from(base64, 'base64')]));
    },
    async moveFile(sourceAlias, target) {
      // iOS reports URLs under /private, and the library's constants use the symbolic links to it.
      const source = sourceAlias.replace(/^\/private/, '');
      files.set(target, getContent(source));
      files.delete(source);
    },
    async readdir(directory) {
      const names = listTree(directory).map(path => path.slice(directory.length).split('/')[1]);
      return [...new Set(names)];
    },
    async unlink(root) {
      const paths = listTree(root);
      if (paths.length === 0) {
        throw new Error(`ENOENT: ${root}`);
      }
      paths.forEach(path => files.delete(path));
    },
  };
});
