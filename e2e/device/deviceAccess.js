const { device } = require('detox');
const { execFileSync } = require('node:child_process');
const { networkInterfaces } = require('node:os');

const { expo } = require('../../app.json');

const APP_PATHS = {
  ios: { database: 'Documents/SQLite/calculator.db', exports: 'Library/Caches/exports' },
  android: { database: 'files/SQLite/calculator.db', exports: 'cache/exports' },
};

function runCommand(command, args, options) {
  return execFileSync(command, args, { encoding: 'utf8', ...options });
}

/** Runs a shell command in the app's data directory, with input on its standard input. */
function runInAppDirectory(command, input) {
  if (device.getPlatform() === 'android') {
    const remoteCommand = `run-as ${expo.android.package} sh -c '${command}'`;
    return runCommand('adb', ['-s', device.id, 'shell', remoteCommand], { input });
  }
  const containerArgs = [
    'simctl',
    'get_app_container',
    device.id,
    expo.ios.bundleIdentifier,
    'data',
  ];
  const containerDirectory = runCommand('xcrun', containerArgs).trim();
  return runCommand('sh', ['-c', command], { cwd: containerDirectory, input });
}

/** Android enters airplane mode. An iOS simulator shares the Mac's network, which must be off. */
function ensureNetworkDisabled() {
  if (device.getPlatform() === 'android') {
    runCommand('adb', ['-s', device.id, 'shell', 'cmd connectivity airplane-mode enable']);
    return;
  }
  const onlineAddress = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (onlineAddress) {
    throw new Error(`The Mac has the address ${onlineAddress.address}; disconnect its network`);
  }
}

/** Moves every history entry dayCount days into the past. The app must not be running. */
function backdateEntries(dayCount) {
  const offset = `'-${dayCount} days'`;
  runInAppDirectory(
    `sqlite3 ${APP_PATHS[device.getPlatform()].database}`,
    `update history_entries set
       created_at = strftime('%Y-%m-%dT%H:%M:%fZ', created_at, ${offset}),
       day_key = date(day_key, ${offset});`,
  );
}

function readExportedCsv() {
  return runInAppDirectory(`cat ${APP_PATHS[device.getPlatform()].exports}/*.csv`);
}

module.exports = { backdateEntries, ensureNetworkDisabled, readExportedCsv };
