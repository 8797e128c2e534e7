// Gradle and Xcode run this script in every release build.
import { parseArgs } from 'node:util';

import appConfig from '../app.json';
import { findServerUrlError } from './serverUrl';

const { values } = parseArgs({ options: { 'associated-domain': { type: 'string' } } });
const errorMessage = findServerUrlError(appConfig.serverUrl, values['associated-domain']);

if (errorMessage) {
  // Xcode lists a line that has this prefix as a build error.
  console.error(`error: ${errorMessage}`);
  process.exitCode = 1;
}
