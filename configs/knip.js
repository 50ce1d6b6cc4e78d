export default {
  ignoreExportsUsedInFile: { interface: true, type: true },
  workspaces: {
    '.': {
      entry: ['configs/*.js', 'bench/api/floor-server.js', 'e2e/{pictures,screens}/*.{config,pictures}.ts'],
      // The server's bundle loads these at run time, and the scripts run the last two.
      ignoreDependencies: [
        '@fontsource-variable/.*',
        '@node-rs/argon2',
        'pdfkit',
        'socket.io',
        'subset-font',
        'concurrently',
        'dependency-cruiser',
      ],
    },
    'apps/server': {
      entry: ['src/main.ts', 'public/*.js', 'test/support/{unsteady-,processor/}gateway.js'],
      // knip does not see these fonts and types being used.
      ignoreDependencies: [
        '@fontsource-variable/.*',
        'dejavu-fonts-ttf',
        '@types/koa-compress',
        '@types/mailparser',
        '@types/smtp-server',
        '@socket.io/component-emitter',
      ],
    },
    'apps/mobile': {
      entry: [
        'src/**/*.web.{ts,tsx}',
        'absent-module.js',
        'local-build-plugin.js',
        'assets/render.mjs',
        'web/*.{js,mjs}',
        'test/*.test.js',
        '{babel,metro}.config.js',
      ],
      // Expo links native code only for what the app itself lists, so the app repeats its libraries' native needs.
      ignoreDependencies: [
        '@expo/vector-icons',
        '@shopify/flash-list',
        'react-native-keyboard-controller',
        'react-native-paper',
        'react-native-reanimated',
        '@react-native-masked-view/masked-view',
        'react-native-worklets',
        // knip expects these of every Expo app.
        'expo-updates',
        'expo-system-ui',
      ],
      ignoreUnresolved: ['babel-jest'],
    },
    'packages/ui-kit': { entry: ['src/**/*.{web,ios}.{ts,tsx}', 'src/**/*.test.{ts,tsx}'] },
  },
};
