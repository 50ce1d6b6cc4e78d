// Builds what is out of date: the server and the web app, or only the one that is named.
import { buildServer } from './lib/build-server.js';
import { buildWeb } from './lib/build-web.js';

const only = process.argv[2];
if (only !== 'web') await buildServer();
if (only !== 'server') await buildWeb();
