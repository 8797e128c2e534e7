import { findDevelopmentModules } from './developmentModules';

test.each([
  '/cumulo/dev/fakeBilling.ts',
  '/cumulo/test/factories.ts',
  '/cumulo/node_modules/react-native-web/dist/index.js',
])('reports %s', modulePath => {
  expect(findDevelopmentModules([modulePath], '/cumulo')).toEqual([modulePath]);
});

test.each([
  '/cumulo/src/App.tsx',
  '/cumulo/node_modules/library/dev/index.js',
  '/cumulo/node_modules/react-native-webview/index.js',
])('allows %s', modulePath => {
  expect(findDevelopmentModules([modulePath], '/cumulo')).toEqual([]);
});
