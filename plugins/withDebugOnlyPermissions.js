const withAndroidFile = require('./withAndroidFile');

/**
 * Removes `permissions` from Android release builds, whichever library declares them. Expo's
 * `blockedPermissions` would also remove them from debug builds, which must reach Metro.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ permissions: string[] }>}
 */
module.exports = function withDebugOnlyPermissions(config, { permissions }) {
  const removals = permissions.map(
    (permission) => `  <uses-permission android:name="${permission}" tools:node="remove" />`,
  );
  return withAndroidFile(config, {
    relativePath: 'app/src/release/AndroidManifest.xml',
    content: `<manifest
  xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
${removals.join('\n')}
</manifest>
`,
  });
};
