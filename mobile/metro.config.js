module.exports = require('./create-metro-config.js')(__dirname);
