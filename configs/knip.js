import root from '../package.json' with { type: 'json' };
import kit from '../packages/ui-kit/package.json' with { type: 'json' };

export default {
  ignoreExportsUsedInFile: { interface: true, type: true },
  workspaces: {
    '.': {
      entry: ['configs/*.js', 'bench/run.ts', 'bench/api/floor-server.js'],
      // The server's bundle loads these at run time, and scripts/check.js runs the last.
      ignoreDependencies: [...Object.keys(root.dependencies), 'dependency-cruiser'],
    },
    'apps/server': {
      entry: ['src/main.ts', 'public/*.js', 'test/support/unsteady-gateway.js'],
      // The types that these libraries take from their own package.
      ignoreDependencies: ['@types/koa-compress', '@types/mailparser', '@types/smtp-server'],
    },
    'apps/mobile': {
      entry: ['src/**/*.web.{ts,tsx}', 'absent-module.js', '{babel,metro}.config.js'],
      // Expo links native code only for what the app itself lists, so the app repeats its libraries' native needs.
      ignoreDependencies: [
        ...Object.keys(kit.dependencies),
        '@react-native-masked-view/masked-view',
        'react-native-worklets',
        'expo-updates',
        'expo-system-ui',
      ],
      ignoreUnresolved: ['babel-jest'],
    },
    'packages/ui-kit': { entry: ['src/**/*.web.{ts,tsx}', 'src/**/*.test.{ts,tsx}'] },
  },
};
