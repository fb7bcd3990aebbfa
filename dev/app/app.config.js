const { expo } = require('@cuadre/mobile/app.json');

module.exports = { ...expo, name: 'Cuadre Dev' };
