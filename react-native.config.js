module.exports = {
  dependencies: {
    // iOS has no ongoing notifications. Its own recording indicator shows and stops a broadcast.
    '@notifee/react-native': { platforms: { ios: null } },
    // iOS decodes QR codes itself, so it does without ML Kit.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
