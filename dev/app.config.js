const { name, slug, userInterfaceStyle } = require('../app.json').expo;

module.exports = { name, slug, userInterfaceStyle, platforms: ['web'], web: { output: 'single' } };
