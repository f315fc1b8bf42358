import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** @param {string} file @returns {Record<string, { version?: string, optional?: boolean }>} */
function readPackages(file) {
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')).packages : {};
}

/**
 * npm records what it installed once it has finished, so an install that was cut off shows too.
 * @param {string} root
 * @returns {boolean}
 */
export function isInstalled(root) {
  const installed = readPackages(join(root, 'node_modules/.package-lock.json'));
  const wanted = Object.entries(readPackages(join(root, 'package-lock.json')));
  return wanted.every(([path, { version, optional }]) => {
    if (!path.includes('node_modules/')) return true;
    const found = installed[path];
    return found ? found.version === version : optional;
  });
}

/** @param {string} root @param {(args: string[]) => void} runNode @returns {void} */
export function installIfNeeded(root, runNode) {
  if (isInstalled(root)) return;
  const npm = process.env.npm_execpath;
  if (!npm) throw new Error('Packages are missing or outdated. Run `npm install` first.');
  console.error('Installing packages. The first time, this takes a minute or two…');
  // Spelled out, because an outer `npm install --global` or `npm pack --dry-run` hands its flags down.
  const here = ['--prefix', root, '--no-global', '--no-dry-run', '--include=dev'];
  const quietly = ['--no-audit', '--no-fund', '--loglevel=error'];
  runNode([npm, 'install', '--no-save', '--ignore-scripts', ...here, ...quietly]);
}
