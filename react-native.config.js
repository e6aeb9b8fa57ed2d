// Both packages are Android-only here: iOS fills in SMS codes and scans QR codes by itself.
module.exports = {
  dependencies: {
    'react-native-otp-verify': { platforms: { ios: null } },
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
