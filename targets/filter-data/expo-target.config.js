/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ ios }) => ({
  type: 'network-filter-data',
  name: 'FilterData',
  bundleIdentifier: '.filter-data',
  entitlements: {
    'com.apple.developer.networking.networkextension': ['content-filter-provider'],
    'com.apple.security.application-groups': [ios.infoPlist.AppGroup],
  },
});
