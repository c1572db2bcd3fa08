/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ name, ios }) => ({
  type: 'content-blocker',
  name: 'SafariBlocker',
  displayName: name,
  bundleIdentifier: '.safari-blocker',
  entitlements: { 'com.apple.security.application-groups': [ios.infoPlist.AppGroup] },
});
