// firebase-admin otherwise probes the cloud metadata address.
process.env.METADATA_SERVER_DETECTION = 'none';

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: [
    'node_modules/(?!(uuid|p-limit|yocto-queue|encoding-sniffer|@exodus)/)',
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      roots: ['<rootDir>/src'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transform: { '\\.(js|mjs|ts|tsx)$': 'babel-jest' },
      transformIgnorePatterns: [
        'node_modules/(?!@?react-native|@react-navigation|lucide-react-native|@?firebase|immer|react-redux|@reduxjs|@noble|@notifee|@dr\\.pogodin|uuid)',
      ],
    },
    {
      ...nodeProject,
      displayName: 'unit',
      roots: ['<rootDir>/schema', '<rootDir>/functions/src', '<rootDir>/dev', '<rootDir>/scripts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.api\\.test\\.ts$'],
    },
    {
      ...nodeProject,
      displayName: 'server',
      roots: ['<rootDir>/functions/src'],
      testMatch: ['**/*.api.test.ts'],
    },
  ],
};
