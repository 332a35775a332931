import { closeOpenDatabases } from './node-sqlite';

afterAll(closeOpenDatabases);
