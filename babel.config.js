module.exports = {
  presets: ['babel-preset-expo'],
  // Without this, importing one Paper component evaluates all of them at launch.
  plugins: ['react-native-paper/babel'],
};
