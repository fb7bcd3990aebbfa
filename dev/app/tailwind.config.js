// Tailwind reads its configuration from the working directory.
module.exports = require('@cuadre/mobile/tailwind.config.js');
