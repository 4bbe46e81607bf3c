const { version } = require('../package.json')

module.exports = {
  name: 'Lapwing',
  slug: 'lapwing-browser',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'dark',
  web: { bundler: 'metro', output: 'single', favicon: require.resolve('../assets/favicon.png') },
}
