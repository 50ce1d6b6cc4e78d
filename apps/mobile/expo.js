// Runs the Expo CLI, on any shell, so that it reports nothing and a build asks Expo's servers for nothing.
process.env.EXPO_NO_TELEMETRY = '1';
process.env.EXPO_NO_DEPENDENCY_VALIDATION = '1';
// Not `start` or `login`: offline, the CLI hides who is signed in, and Expo Go on an iPhone then refuses the app.
if (/^(export|prebuild|run)/.test(process.argv[2])) process.env.EXPO_OFFLINE ??= '1';
require('expo/bin/cli');
