import { parentPort, workerData } from 'node:worker_threads';
import { zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';

parentPort.postMessage(await readWorkbook(zipSync(workerData, { level: 0 })));
