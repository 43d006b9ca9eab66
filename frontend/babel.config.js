module.exports = {
  presets: ['babel-preset-expo'],
  // Imports only the components of react-native-paper that the app uses.
  plugins: ['react-native-paper/babel'],
};
