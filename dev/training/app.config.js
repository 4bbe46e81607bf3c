const { name, slug, version, platforms, extra } = require('../../app.config.js')

// Enough to serve and export this entry. Its native project comes from the root's config.
module.exports = { name, slug, version, platforms, extra }
