const { name, slug, version, platforms, ios, android } = require('../../app.json').expo;

// This project only serves JavaScript to a development build that is made from the repository root.
module.exports = {
  name,
  slug,
  version,
  platforms,
  // The scheme that expo-dev-client registers in that build.
  scheme: `exp+${slug}`,
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
