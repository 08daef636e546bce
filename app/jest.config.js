const ESM_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@?firebase',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'react-error-boundary',
  'birpc',
  'p-',
  'yocto-queue',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    rootDir: '..',
    roots: ['app/src', 'media/src', 'test/app'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
    transform: {
      '\\.(mjs|[jt]sx?)$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
  // The Firebase SDK and the query cache leave minute-long timers after a test unmounts the app.
  forceExit: true,
};
