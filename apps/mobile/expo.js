// Runs the Expo CLI so that it asks Expo's servers for nothing and reports nothing, on any shell.
process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';
require('expo/bin/cli');
