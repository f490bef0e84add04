const {
  name,
  scheme,
  orientation,
  userInterfaceStyle,
  web,
} = require('@battigia/mobile/app.config');

const asset = (file) => `../../apps/mobile/assets/${file}`;

module.exports = {
  name,
  slug: 'battigia-dev',
  scheme,
  orientation,
  userInterfaceStyle,
  icon: asset('icon.png'),
  web: { ...web, favicon: asset('favicon.png') },
};
