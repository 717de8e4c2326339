import { workerData } from 'piscina';
import {
  parseStopTimeBlock,
  type StopTimeBlock,
  type StopTimeRecords,
} from './stop-time-records.ts';

export default function runStopTimeTask(block: StopTimeBlock): StopTimeRecords {
  return parseStopTimeBlock(block, workerData as Map<string, number>);
}
