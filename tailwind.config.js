module.exports = {
  content: {
    relative: true,
    files: ['./App.js', './{screens,components}/**/*.js', './dev/simulator/**/*.js'],
  },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight of Barlow is a family of its own, so `font-bold` picks a file, not a weight.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      colors: require('./components/palette.json'),
      fontFamily: { medium: 'Barlow-Medium', semibold: 'Barlow-SemiBold', bold: 'Barlow-Bold' },
    },
  },
}
