import { DeviceEventEmitter } from 'react-native';
import { installNativeModules } from '../../../../dev/testing/nativeModules';

installNativeModules({ OtpVerify: {} });

const { otpReader } = require('./otpReader');

test.each([
  ['Wafira: Kode Anda 048213, berlaku 5 menit. FA+9qCX9VSu', ['048213']],
  ['Timeout Error.', []],
])('the retriever message %j gives the codes %j', (message, expectedCodes) => {
  const codes = [];
  const unsubscribe = otpReader.subscribe((code) => codes.push(code));

  DeviceEventEmitter.emit('com.faizalshap.otpVerify:otpReceived', message);
  unsubscribe();

  expect(codes).toEqual(expectedCodes);
});
