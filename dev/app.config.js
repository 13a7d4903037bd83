const { expo } = require('../app.json');

// The app's own config, with its relative paths resolved from this directory.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));
