import '@expo/metro-runtime';
// Installs the loader that dynamic imports need.
import 'expo';

// The test drive loads this page again in an iframe, which gives the app a window of a phone's size.
const { phone } = window.parent;

if (phone) void import('./app/start-app').then(({ startApp }) => startApp(phone));
else void import('./test-drive/start-test-drive').then(({ startTestDrive }) => startTestDrive());
