/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ ios }) => ({
  // The plugin has no filter-control type, and merges targets of one type. This type gives the same
  // build settings, and Info.plist names the real extension point.
  type: 'network-dns-proxy',
  name: 'FilterControl',
  bundleIdentifier: '.filter-control',
  entitlements: {
    'com.apple.developer.networking.networkextension': ['content-filter-provider'],
    'com.apple.developer.networking.wifi-info': true,
    'com.apple.security.application-groups': [ios.infoPlist.AppGroup],
  },
});
