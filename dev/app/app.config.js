const { expo } = require('@cuadre/mobile/app.json');

// Expo resolves the paths of assets and plugins from this directory.
function rebasePath(_key, value) {
  return typeof value === 'string' ? value.replace(/^\.\//, '../../mobile/') : value;
}

module.exports = { ...JSON.parse(JSON.stringify(expo), rebasePath), name: 'Cuadre Dev' };
