import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** ML Kit, which expo-camera scans with, uploads diagnostics through this package and has no switch for that. */
const DATA_TRANSPORT = 'com.google.android.datatransport.runtime';

const REMOVED_SERVICES = [
  `${DATA_TRANSPORT}.backends.TransportBackendDiscovery`,
  `${DATA_TRANSPORT}.scheduling.jobscheduling.JobInfoSchedulerService`,
  // Screen capture of react-native-webrtc.
  'com.oney.WebRTCModule.MediaProjectionService',
];
const REMOVED_RECEIVERS = [`${DATA_TRANSPORT}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`];

interface Component {
  $: { 'android:name': string };
}

/** Removes components that libraries contribute to the merged manifest. */
const withRemovedComponents: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.service = addRemovalMarkers(application.service ?? [], REMOVED_SERVICES);
    application.receiver = addRemovalMarkers(application.receiver ?? [], REMOVED_RECEIVERS);
    return modConfig;
  });

function addRemovalMarkers(components: Component[], names: string[]): Component[] {
  return [
    ...components.filter((component) => !names.includes(component.$['android:name'])),
    ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
  ];
}

export default withRemovedComponents;
