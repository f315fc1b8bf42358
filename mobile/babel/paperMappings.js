const paper = require('react-native-paper/lib/mappings.json');

const theme = (name) => ({ path: 'lib/module/styles/themes', name });

/** Paper's table lacks its themes, and one name that it lacks brings in the whole library. */
module.exports = {
  ...paper,
  mappings: {
    ...paper.mappings,
    MD3LightTheme: theme('MD3LightTheme'),
    MD3DarkTheme: theme('MD3DarkTheme'),
  },
};
