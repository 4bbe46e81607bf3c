const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

/** Each entry is an Expo project of its own, and all of them bundle this repository. */
module.exports = function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot)
  config.watchFolders = [__dirname]
  config.resolver.assetExts.push('wasm')
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    disableTypeScriptGeneration: true,
    // NativeWind's 14 would draw everything an eighth smaller on a phone than in the browser.
    inlineRem: 16,
  })
}
