import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'backend/.venv/bin/python');
export const SERVER_CLI_PATH = path.join(ROOT_DIRECTORY, 'backend/.venv/bin/safety-alert');
