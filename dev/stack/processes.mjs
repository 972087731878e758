/**
 * The processes of a stack. Each `command` runs from the repository root. A process with a `port`
 * is ready once it listens there, on `address` or else on loopback.
 */
import { LOOPBACK_ADDRESS } from './ports.mjs';
import { PYTHON_EXECUTABLE } from './python.mjs';

/** Returns the API, the worker, the scheduler and the stand-ins. */
export function listServerProcesses({ publicAddress, ports, urls }) {
  return [
    {
      name: 'api',
      command: `${PYTHON_EXECUTABLE} -m uvicorn --factory chiron.main:create_app --host ${publicAddress} --port ${ports.api}`,
      address: publicAddress,
      port: ports.api,
    },
    { name: 'worker', command: `${PYTHON_EXECUTABLE} -m chiron.worker` },
    { name: 'scheduler', command: `${PYTHON_EXECUTABLE} -m chiron.worker --scheduler` },
    {
      name: 'identity',
      command: `node dev/mocks/identity/server.js --host ${publicAddress} --issuer-url ${urls.identity} --redirect-uri ${urls.api}/auth/callback`,
      address: publicAddress,
      port: ports.identity,
    },
    {
      name: 'model',
      command: `${PYTHON_EXECUTABLE} -m dev.mocks.model --port ${ports.model}`,
      port: ports.model,
    },
    {
      name: 'labs',
      command: `node dev/mocks/labProvider.js --port ${ports.labProvider}`,
      port: ports.labProvider,
    },
    { name: 'mail', command: `node dev/mocks/mailSink.js --port ${ports.mail}`, port: ports.mail },
  ];
}

/** Returns Metro for the phone and Metro for the browser preview. */
export function listBundlerProcesses({ publicAddress, ports }) {
  const hostType = publicAddress === LOOPBACK_ADDRESS ? 'localhost' : 'lan';
  return [
    {
      name: 'metro',
      command: `node_modules/.bin/expo start frontend --dev-client --host ${hostType} --port ${ports.metro}`,
      port: ports.metro,
    },
    {
      name: 'preview',
      command: `node_modules/.bin/expo start dev/preview --host localhost --port ${ports.preview}`,
      port: ports.preview,
    },
  ];
}
