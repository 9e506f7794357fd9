const path = require('node:path');

module.exports = {
  dependencies: {
    'otolog-native': { root: path.join(__dirname, 'modules/otolog-native') },
  },
};
