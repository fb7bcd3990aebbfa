module.exports = require('@cuadre/mobile/create-metro-config.js')(__dirname);
