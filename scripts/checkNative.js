// Runs the steps of a native build that need no SDK: release bundles, Hermes bytecode, autolinking and codegen.
const assert = require('node:assert/strict');
const {spawnSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const {dependencies} = require('../package.json');
const reactNativeConfig = require('../react-native.config');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'native');
const PLATFORMS = ['android', 'ios'];
const API_URL = 'https://cuspid.example.org';
const UNSHIPPED_SOURCE_PATTERN = /^(bench|dev|e2e|scripts|server|test)\/|^(cpd-rules|js)\/.*\.test\.js$/;
const PAPER_INDEX_PATTERN = /react-native-paper\/(src|lib\/module)\/index\./;
const HERMESC_PATHS = {darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe'};

function getPackagePath(packageName, ...segments) {
  return path.join(PROJECT_DIRECTORY, 'node_modules', packageName, ...segments);
}

function runCommand(command, args) {
  const {status, error, stdout, stderr} = spawnSync(command, args, {
    cwd: PROJECT_DIRECTORY,
    env: {...process.env, API_URL},
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
  });
  assert.ifError(error);
  assert.equal(status, 0, `${command} ${args.join(' ')} exited with status ${status}\n${stdout}${stderr}`);
  return stdout;
}

function runReactNativeCli(args) {
  return runCommand(process.execPath, [getPackagePath('react-native', 'cli.js'), ...args]);
}

function formatFileSize(filePath) {
  return `${(fs.statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function listBundledSources(sourceMapPath) {
  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return sources.map(source => path.relative(PROJECT_DIRECTORY, source).split(path.sep).join('/'));
}

function checkBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  // As in Gradle and Xcode, the bundle is not minified, because hermesc optimises it.
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
  ]);

  const sources = listBundledSources(sourceMapPath);
  assert.ok(sources.includes('js/App.js'), `The ${platform} source map does not list js/App.js`);
  const unshippedSources = sources.filter(source => UNSHIPPED_SOURCE_PATTERN.test(source));
  assert.deepEqual(unshippedSources, [], `The ${platform} bundle contains ${unshippedSources.join(', ')}`);
  assert.ok(
    !sources.some(source => PAPER_INDEX_PATTERN.test(source)),
    `The ${platform} bundle contains all of react-native-paper: an imported name has no mapping in its Babel plugin`,
  );
  assert.ok(fs.readFileSync(bundlePath, 'utf8').includes(API_URL), `The ${platform} bundle lacks API_URL`);

  const hermescPath = getPackagePath('hermes-compiler', 'hermesc', HERMESC_PATHS[process.platform]);
  runCommand(hermescPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  console.log(
    `${platform} bundle: ${sources.length} modules, ${formatFileSize(bundlePath)} of JavaScript, ` +
      `${formatFileSize(bytecodePath)} of Hermes bytecode`,
  );
}

function listExpectedNativePackages(platform) {
  return Object.keys(dependencies)
    .filter(name => name !== 'react-native')
    .filter(name => fs.readdirSync(getPackagePath(name)).some(fileName => fileName.endsWith('.podspec')))
    .filter(name => reactNativeConfig.dependencies[name]?.platforms[platform] !== null);
}

function checkAutolinking() {
  const config = JSON.parse(runReactNativeCli(['config']));
  for (const platform of PLATFORMS) {
    assert.ok(config.project[platform], `The CLI found no ${platform} project`);
    const linkedPackages = Object.keys(config.dependencies).filter(
      name => config.dependencies[name].platforms[platform],
    );
    assert.deepEqual(linkedPackages.sort(), listExpectedNativePackages(platform).sort());
    console.log(`${platform} autolinking: ${linkedPackages.length} packages`);
  }
}

function checkCodegen(platform) {
  const codegenDirectory = path.join(OUTPUT_DIRECTORY, `${platform}-codegen`);
  // `react-native codegen` does the same, but cannot keep the core components' output out of node_modules.
  runCommand(process.execPath, [
    getPackagePath('react-native', 'scripts', 'generate-codegen-artifacts.js'),
    `--path=${PROJECT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${codegenDirectory}`,
    '--forceOutputPath',
  ]);
  const fileCount = fs
    .readdirSync(codegenDirectory, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile()).length;
  assert.ok(fileCount > 0, `Codegen wrote no files to ${codegenDirectory}`);
  console.log(`${platform} codegen: ${fileCount} files`);
}

fs.rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
checkAutolinking();
PLATFORMS.forEach(checkCodegen);
PLATFORMS.forEach(checkBundle);
