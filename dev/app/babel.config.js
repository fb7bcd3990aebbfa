module.exports = require('@cuadre/mobile/babel.config.js');
