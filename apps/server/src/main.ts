#!/usr/bin/env node
import { readConfig } from './config';
import { startServer } from './server';

const server = await startServer(readConfig(process.env));
console.log(`Direct Sales Manager is running. Open ${server.app.config.publicUrl ?? server.url}/app/`);
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
