import { closeOpenDatabases } from './node-sqlite';
import { removeTemporaryDirectories } from './temporary-directories';

afterAll(closeOpenDatabases);
afterAll(removeTemporaryDirectories);
