module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Both keep the unused part of a large library out of the bundle.
    plugins: [
      ['react-native-paper/babel', { mappings: require.resolve('./babel/paperMappings') }],
      require.resolve('./babel/inlineIcons'),
    ],
  };
};
