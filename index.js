import { serverUrl } from './app.json';
import { createNativeDependencies } from './src/platform/native/nativeDependencies';
import { registerApp } from './src/platform/native/registerApp';

registerApp(createNativeDependencies(serverUrl));
