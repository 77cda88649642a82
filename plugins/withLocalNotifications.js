const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

/** Declared by expo-notifications, and by firebase-messaging, on which it depends. */
const PUSH_COMPONENTS = {
  service: [
    'expo.modules.notifications.service.ExpoFirebaseMessagingService',
    'com.google.firebase.messaging.FirebaseMessagingService',
    'com.google.firebase.components.ComponentDiscoveryService',
  ],
  receiver: ['com.google.firebase.iid.FirebaseInstanceIdReceiver'],
  provider: ['com.google.firebase.provider.FirebaseInitProvider'],
};

const BLOCKED_PERMISSIONS = [
  // firebase-messaging
  'com.google.android.c2dm.permission.RECEIVE',
  // expo-notifications restores notifications after a reboot, which outlasts any rest.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  // expo-application, on which expo-notifications depends
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger. The app sets no badge.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

function withoutPushComponents(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [tag, names] of Object.entries(PUSH_COMPONENTS)) {
      application[tag] = [
        ...(application[tag] ?? []).filter(({ $ }) => !names.includes($['android:name'])),
        ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
      ];
    }
    return mod;
  });
}

/** Configures expo-notifications for local notifications, and removes what it adds for push. */
module.exports = function withLocalNotifications(config) {
  const { withBlockedPermissions, withPermissions } = AndroidConfig.Permissions;
  return withPlugins(config, [
    // Mods run in reverse order, so this one follows the mod that adds the entitlement.
    withoutPushEntitlement,
    withoutPushComponents,
    [withBlockedPermissions, BLOCKED_PERMISSIONS],
    // Without it, Android 12 and later may deliver the notification a minute late or more.
    [withPermissions, ['android.permission.SCHEDULE_EXACT_ALARM']],
    ['expo-notifications', { icon: './assets/images/notification_icon.png', color: '#006B57' }],
  ]);
};
