module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves the unused components of react-native-paper out of a release bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
