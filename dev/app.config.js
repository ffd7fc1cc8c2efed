const {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms,
} = require('../app.config');

// Expo Go and the browser preview use none of the native build settings.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
};
