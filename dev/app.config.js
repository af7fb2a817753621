const { name, slug, userInterfaceStyle, web, experiments } = require('../app.json').expo;

module.exports = { name, slug, userInterfaceStyle, web, experiments, platforms: ['web'] };
