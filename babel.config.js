module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The compiler must be the first entry of `plugins`, and worklets the last.
  plugins: ['babel-plugin-react-compiler', 'react-native-worklets/plugin'],
};
