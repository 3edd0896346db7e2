module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Imports each Paper component from its own module, so unused components stay out of the bundle.
    plugins: ['react-native-paper/babel'],
  };
};
