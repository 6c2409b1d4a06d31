const ESM_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native(-community)?',
  '@react-navigation',
  'expo.*',
  '@expo',
  'lucide-react-native',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
  'd3-.*',
  'internmap',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/src/shell/testing/phone-stand-ins.ts'],
  transform: {
    '\\.(mjs|[jt]sx?)$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000, maxWorkers: 2 };
