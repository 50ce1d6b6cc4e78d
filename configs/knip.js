import root from '../package.json' with { type: 'json' };

export default {
  workspaces: {
    '.': {
      entry: ['scripts/*.js', 'configs/*.js'],
      // The server's bundle loads these at run time.
      ignoreDependencies: Object.keys(root.dependencies),
    },
    'apps/server': { entry: ['public/*.js'] },
    'apps/mobile': { entry: ['src/**/*.web.{ts,tsx}', 'absent-module.js'] },
    'packages/ui-kit': { entry: ['src/**/*.web.{ts,tsx}', 'src/**/*.test.{ts,tsx}'] },
  },
};
