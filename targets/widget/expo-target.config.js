const APP_GROUPS = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ ios }) => {
  // The Swift works the group out from the bundle identifier, so that app.json is the only file to edit.
  const group = `group.${ios.bundleIdentifier}`;
  if (ios.entitlements[APP_GROUPS][0] !== group)
    throw new Error(`The App Group in app.json must be ${group}`);

  return {
    type: 'widget',
    name: 'MissionWidget',
    displayName: 'Income Goal',
    bundleIdentifier: '.widget',
    deploymentTarget: '17.0',
    colors: { $accent: '#4ADE80', $widgetBackground: '#0A0A0A', muted: '#949494', amber: '#E6A000' },
    entitlements: { [APP_GROUPS]: [group] },
  };
};
