const inNode = (name) => ({
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/test/${name}/**/*.test.js`],
})

module.exports = {
  // With a cold cache, the first component test also compiles React Native.
  testTimeout: 120000,
  projects: [
    inNode('unit'),
    inNode('builds'),
    {
      displayName: 'components',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/components/**/*.test.js'],
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/jestSetup.js'],
    },
  ],
}
