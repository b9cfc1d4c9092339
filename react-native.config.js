module.exports = {
  dependencies: {
    // Its Android view throws when it is created after the activity is gone, which can happen as
    // the app leaves the foreground. FLAG_SECURE already blanks Android's app switcher.
    '@react-native-community/blur': { platforms: { android: null } },
  },
};
