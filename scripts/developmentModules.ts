import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'node_modules/react-native-web'];

/** Returns those of the absolute `modulePaths` that a release bundle must not contain. */
export function findDevelopmentModules(modulePaths: string[], projectRoot: string): string[] {
  const prefixes = DEVELOPMENT_DIRECTORIES.map(name => path.join(projectRoot, name, path.sep));
  return modulePaths.filter(modulePath => prefixes.some(prefix => modulePath.startsWith(prefix)));
}
