import { startChildServer } from './childServer';

await startChildServer();
