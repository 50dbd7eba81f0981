module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The worklets plugin must be the last entry of `plugins`.
  plugins: ['react-native-worklets/plugin'],
};
