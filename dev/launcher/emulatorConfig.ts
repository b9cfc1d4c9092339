import { join } from 'node:path';
import firebaseConfig from '../../firebase.dev.json';
import { ROOT_DIRECTORY } from './paths';

/** Returns firebase.dev.json for use from the output directory, with `portOffset` added to each port. */
export function buildEmulatorConfig(portOffset: number): { json: string; ports: number[] } {
  const ports: number[] = [];
  const json = JSON.stringify(firebaseConfig, (key, value) => {
    if (key === 'rules') return join(ROOT_DIRECTORY, value);
    if (key !== 'port' && key !== 'websocketPort') return value;
    ports.push(value + portOffset);
    return value + portOffset;
  });
  return { json, ports };
}
