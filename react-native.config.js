module.exports = {
  dependencies: {
    // iOS scans with the system's detector, so it does not link ML Kit.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
