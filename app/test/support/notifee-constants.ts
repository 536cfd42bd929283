// Notifee's real enums, without the entry point that needs a phone.
export * from '@notifee/react-native/src/types/Notification';
export * from '@notifee/react-native/src/types/NotificationAndroid';
export * from '@notifee/react-native/src/types/NotificationIOS';
export * from '@notifee/react-native/src/types/Trigger';
