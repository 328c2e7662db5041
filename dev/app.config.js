const { expo } = require('../app.json');

// Native settings and plugins belong to the development build, which is made from the project root.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  platforms: [...expo.platforms, 'web'],
};
