const { withAndroidManifest } = require('expo/config-plugins');

const view = (scheme) => ({
  action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
  data: [{ $: { 'android:scheme': scheme } }],
});

module.exports = (config) =>
  withAndroidManifest(config, (result) => {
    const { manifest } = result.modResults;
    // From Android 11 on, canOpenURL says no to any scheme that is not declared here.
    manifest.queries.push({ intent: ['tel', 'sms', 'mailto', 'geo'].map(view) });
    // A server on the venue's wifi has no certificate, and Android cannot allow that by range.
    manifest.application[0].$['android:usesCleartextTraffic'] = 'true';
    return result;
  });
